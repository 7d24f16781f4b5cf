import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../config/theme';
import { usePremium } from '../../hooks/premium/usePremium';
import { PoseCamera } from '../../pose/PoseCamera';
import { RecordClipButton } from '../journal/RecordClipButton';
import { Column, Row, Text } from '../ui';
import { DepthGauge } from './DepthGauge';

function StartingIndicator() {
  return (
    <Column
      style={StyleSheet.absoluteFill}
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      backgroundColor="$cameraPanel"
    >
      <ActivityIndicator aria-hidden color={colors.text} />
      <Text>Starting the camera…</Text>
    </Column>
  );
}

/** The preview with its gauge and recording control. `children` are drawn over the preview. */
export function CameraStage({ camera, videoSource, sessionId, onOpenPaywall, children }) {
  const cameraRef = useRef(null);
  const isFocused = useIsFocused();
  const { canUse } = usePremium();
  return (
    <Row flex={1} alignItems="stretch" gap="$sm">
      <Column flex={1} overflow="hidden" borderRadius={camera.hasFailed ? 0 : '$panel'}>
        <PoseCamera
          key={camera.key}
          ref={cameraRef}
          source={videoSource}
          isActive={isFocused}
          inferenceIntervalMs={camera.inferenceIntervalMs}
          canRecord={canUse('video')}
          onPose={camera.handlePose}
          onStatusChange={camera.handleStatusChange}
        />
        {camera.status === 'starting' && <StartingIndicator />}
        <Column
          position="absolute"
          bottom="$sm"
          left="$sm"
          borderRadius="$round"
          backgroundColor="$cameraPanel"
        >
          <RecordClipButton
            cameraRef={cameraRef}
            sessionId={sessionId}
            disabled={camera.status !== 'running'}
            onOpenPaywall={onOpenPaywall}
          />
        </Column>
        {children}
      </Column>
      {!camera.hasFailed && <DepthGauge depth={camera.depth} />}
    </Row>
  );
}
