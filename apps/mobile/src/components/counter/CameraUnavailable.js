import CameraOff from 'lucide-react-native/icons/camera-off';
import { ScrollView, StyleSheet } from 'react-native';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { formatCount } from '../../utils/format';
import { Button, Column, ContentColumn, EmptyState, Text } from '../ui';

const FAILURE_TEXTS = {
  denied: {
    title: 'Camera access is off',
    message: 'Upcurl needs the camera to count your sit-ups. Nothing it sees leaves this phone.',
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
const BROWSER_INSTRUCTIONS = 'Open the site settings beside the address bar and allow the camera.';
const SCROLL_CONTENT_STYLE = { flexGrow: 1, justifyContent: 'center' };

/**
 * Covers the preview with the reason for a camera fault and the ways to carry on. It is an overlay,
 * because the camera under it stays mounted to recover by itself.
 */
export function CameraUnavailable({ counter, isLandscape, onEnd }) {
  const { openSettings } = useCameraPermission();

  const { view, camera, fallbackSources, switchSource } = counter;
  const { title, message } = FAILURE_TEXTS[camera.status];
  const isDenied = camera.status === 'denied';
  const renderButton = (label, variant, onPress) => (
    <Button key={label} label={label} variant={variant} isCompact={isLandscape} onPress={onPress} />
  );

  return (
    <Column style={StyleSheet.absoluteFill} backgroundColor="$canvas">
      <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
        <ContentColumn
          flexDirection={isLandscape ? 'row' : 'column'}
          columnGap="$lg"
          paddingHorizontal="$sm"
        >
          <Column flex={isLandscape ? 3 : undefined}>
            <EmptyState
              icon={CameraOff}
              title={title}
              message={isDenied && !openSettings ? `${message} ${BROWSER_INSTRUCTIONS}` : message}
            />
          </Column>
          <Column flex={isLandscape ? 2 : undefined} justifyContent="center" gap="$sm">
            {view.hasProgress && (
              <Text variant="caption" color="$text" textAlign="center">
                Paused at {formatCount(view.totalReps, 'rep')}. Nothing is lost.
              </Text>
            )}
            {isDenied && openSettings
              ? renderButton('Open settings', 'primary', () => openSettings())
              : renderButton('Try again', 'primary', camera.restartCamera)}
            {fallbackSources.map(({ value, label }) =>
              renderButton(label, 'secondary', () => switchSource(value)),
            )}
            {view.hasProgress && renderButton('End workout', 'plain', onEnd)}
          </Column>
        </ContentColumn>
      </ScrollView>
    </Column>
  );
}
