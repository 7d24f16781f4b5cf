import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';

import { getCueAction } from '../../domain/workouts/cues';
import { logger } from '../../utils/logger';

// No region: expo-speech passes the string to Android's Locale(language), which does not parse tags.
const LANGUAGE = 'en';
const NORMAL_RATE = 1.05;
// "One hundred twenty-seven" has to end before the next rep does.
const LONG_NUMBER_RATE = 1.2;

const getRate = ({ kind, text }) =>
  kind === 'count' && text.length > 2 ? LONG_NUMBER_RATE : NORMAL_RATE;

const stopSpeech = () => stop().catch((error) => logger.error('Speech.stop failed', error));

/** Hands the platform one utterance at a time, because its own queue would fall behind the count. */
class VoiceService {
  #activeCue = null;
  #pendingCue = null;

  /** Call it ahead of the first cue. Android starts its speech engine on the first call to it. */
  prepareVoice() {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
      (error) => logger.error('setAudioModeAsync failed', error),
    );
    this.#activeCue = null;
    this.#pendingCue = null;
    stopSpeech();
  }

  /** Returns false if `cue` was dropped. */
  speakCue(cue) {
    const action = getCueAction(cue, this.#activeCue);
    if (action === 'speak') this.#startUtterance(cue);
    if (action === 'wait') this.#pendingCue = cue;
    return action !== 'drop';
  }

  #startUtterance(cue) {
    const isInterrupting = this.#activeCue !== null;
    this.#activeCue = cue;
    this.#pendingCue = null;
    if (isInterrupting) stopSpeech();
    // A browser reports a cancelled utterance as an error.
    const handleEnd = () => this.#finishUtterance(cue);
    speak(cue.text, {
      language: LANGUAGE,
      rate: getRate(cue),
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    });
  }

  #finishUtterance(cue) {
    if (cue !== this.#activeCue) return;
    this.#activeCue = null;
    if (this.#pendingCue) this.#startUtterance(this.#pendingCue);
  }
}

export const voiceService = new VoiceService();
