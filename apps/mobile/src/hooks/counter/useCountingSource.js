import { useState } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { useUpdateSettings } from '../profile/useSettings';

const DEVICE_CAMERAS = [
  { value: 'front', label: 'Front camera', videoSource: 'front' },
  { value: 'back', label: 'Back camera', videoSource: 'back' },
];
const TAP_SOURCE = {
  value: 'tap',
  label: 'Count by tapping',
  description: 'Unverified, so it stays off the leaderboards.',
  videoSource: null,
};

/** What counts the reps: a camera, the entry's video source or taps. A chosen camera is remembered. */
export function useCountingSource(initialSourceId) {
  const { extraVideoSource } = useDependencies();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const [sourceId, setSourceId] = useState(initialSourceId);

  const extraSources = extraVideoSource
    ? [{ value: 'extra', label: extraVideoSource.label, videoSource: extraVideoSource }]
    : [];
  const sources = [...DEVICE_CAMERAS, ...extraSources, TAP_SOURCE];
  const source = sources.find(({ value }) => value === sourceId) ?? sources[0];

  function selectSource(nextSourceId) {
    setSourceId(nextSourceId);
    if (nextSourceId === TAP_SOURCE.value) return;
    updateSettings.mutate(
      { cameraId: nextSourceId },
      { onError: () => showToast('Your camera choice couldn’t be saved for next time.') },
    );
  }

  return { source, sources, fallbackSources: [TAP_SOURCE, ...extraSources], selectSource };
}
