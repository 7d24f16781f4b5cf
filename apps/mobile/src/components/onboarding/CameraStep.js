import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { Button, PointList, Text } from '../ui';
import { StepLayout } from './StepLayout';

const POINTS = [
  {
    icon: ScanLine,
    title: 'Hands-free counting',
    text: 'It counts each rep, and tracks its depth and pace.',
  },
  {
    icon: ShieldCheck,
    title: 'Private by design',
    text: 'The picture never leaves this phone, and nothing is recorded unless you ask.',
  },
  { icon: Pointer, title: 'Your choice', text: 'Without the camera, you can count by tapping.' },
];

/** Has one neutral button, as Apple's guidelines require before a permission prompt. */
export function CameraStep({ step, onNext }) {
  const { requestPermission } = useCameraPermission();
  const permissionRequest = useMutation({ mutationFn: () => requestPermission() });

  // Any answer moves on: the Counter explains a denied or missing camera.
  const handleContinue = () => permissionRequest.mutate(undefined, { onSettled: onNext });

  return (
    <StepLayout
      step={step}
      icon={Camera}
      title="Can Upcurl use your camera?"
      message="That’s how it sees your sit-ups."
      footer={
        <>
          <Text variant="caption" textAlign="center">
            Your phone will ask you next.
          </Text>
          <Button
            label="Continue"
            isLoading={permissionRequest.isPending}
            onPress={handleContinue}
          />
        </>
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}
