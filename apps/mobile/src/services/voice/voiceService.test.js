import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { beforeEach, expect, test, vi } from 'vitest';

import { voiceService } from './voiceService';

vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn(async () => {}) }));
vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: vi.fn(async () => {}) }));

const speakCue = (kind, text) => voiceService.speakCue({ kind, text });
const listSpokenTexts = () => speak.mock.calls.map(([text]) => text);
const getCallbacks = (text) => speak.mock.calls.find(([spokenText]) => spokenText === text)[1];

beforeEach(() => {
  voiceService.prepareVoice();
  speak.mockClear();
  stop.mockClear();
});

test("the voice mixes with the user's music and ignores the silent switch", () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test.each(['count', 'announcement', 'alert', 'hint'])(
  'a count interrupts a cue of kind %s',
  (kind) => {
    speakCue(kind, 'earlier');
    speakCue('count', '2');
    expect(listSpokenTexts()).toEqual(['earlier', '2']);
    expect(stop).toHaveBeenCalledOnce();
  },
);

test.each(['alert', 'hint'])('a cue of kind %s is dropped while a number is spoken', (kind) => {
  speakCue('count', '1');
  expect(speakCue(kind, 'later')).toBe(false);
  getCallbacks('1').onDone();
  expect(listSpokenTexts()).toEqual(['1']);
});

test.each(['onDone', 'onStopped', 'onError'])(
  "an announcement waits for the number's %s",
  (callbackName) => {
    speakCue('count', '10');
    speakCue('announcement', 'Rest');
    expect(listSpokenTexts()).toEqual(['10']);
    getCallbacks('10')[callbackName]();
    expect(listSpokenTexts()).toEqual(['10', 'Rest']);
  },
);

test('the late callback of a stopped utterance does not end the current one', () => {
  speakCue('count', '1');
  speakCue('count', '2');
  getCallbacks('1').onStopped();
  expect(speakCue('hint', 'Bend your knees')).toBe(false);
});
