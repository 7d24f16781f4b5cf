import { useMutation } from '@tanstack/react-query';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { Button, PointList } from '../ui';
import { StepLayout } from './StepLayout';

const POINTS = [
  {
    icon: ScanLine,
    title: 'Hands-free counting',
    text: 'It tracks the depth and pace of every rep.',
  },
  {
    icon: ShieldCheck,
    title: 'Private by design',
    text: 'The picture never leaves this device, and nothing is recorded unless you ask.',
  },
  { icon: Pointer, title: 'Your choice', text: 'Without the camera, you can count by tapping.' },
];

export function CameraStep({ step, onNext }) {
  const { requestPermission } = useCameraPermission();
  const permissionRequest = useMutation({ mutationFn: () => requestPermission() });

  // Any answer moves on: the Counter explains a denied or missing camera.
  const handleAllow = () => permissionRequest.mutate(undefined, { onSettled: onNext });

  return (
    <StepLayout
      step={step}
      title="Can Upcurl use your camera?"
      message="That’s how it sees your sit-ups."
      footer={
        <>
          <Button
            label="Allow camera"
            isLoading={permissionRequest.isPending}
            onPress={handleAllow}
          />
          <Button label="Not now" variant="plain" isCompact onPress={onNext} />
        </>
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}
