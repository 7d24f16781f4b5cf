import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet } from 'react-native';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { Button, Column, EmptyState, ScreenBody, Text } from '../ui';

const FAILURES = {
  denied: {
    title: 'Camera access is off',
    message: 'Upcurl needs the camera to count your sit-ups. Nothing it sees leaves this device.',
  },
  missing: { title: 'No camera found', message: 'Switch to another camera, or count by tapping.' },
  busy: {
    title: 'The camera is busy',
    message: 'Another app may be using it. Close that app and try again.',
  },
  modelFailed: {
    title: 'Counting couldn’t start',
    message:
      'The part of Upcurl that follows your movement didn’t load. Try again, or count by tapping.',
  },
};
const BROWSER_INSTRUCTIONS =
  'Open the site settings beside your browser’s address bar and allow the camera.';

/** Covers the preview with the reason for a failed camera `status` and the ways to carry on. */
export function CameraUnavailable({ status, fallbackSources, onSelectSource, onRetry }) {
  const { openSettings } = useCameraPermission();
  const { title, message } = FAILURES[status];
  const isDenied = status === 'denied';
  return (
    <Column style={StyleSheet.absoluteFill} backgroundColor="$canvas">
      <ScreenBody bottomPadding={0}>
        <EmptyState
          icon={CameraOff}
          title={title}
          message={isDenied && !openSettings ? `${message} ${BROWSER_INSTRUCTIONS}` : message}
        >
          {isDenied && openSettings ? (
            <Button label="Open settings" onPress={() => openSettings()} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
          {fallbackSources.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              variant="secondary"
              onPress={() => onSelectSource(value)}
            />
          ))}
          <Text variant="caption" textAlign="center">
            Tapped workouts are marked unverified.
          </Text>
        </EmptyState>
      </ScreenBody>
    </Column>
  );
}
