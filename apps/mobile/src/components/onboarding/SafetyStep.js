import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { Button, PointList } from '../ui';
import { StepLayout } from './StepLayout';

const POINTS = [
  { icon: Hand, title: 'Go easy on your neck', text: 'Lie on a mat, and never pull on your head.' },
  {
    icon: OctagonAlert,
    title: 'Stop if it hurts',
    text: 'Tired muscles are normal. Sharp pain or dizziness is not.',
  },
  {
    icon: Stethoscope,
    title: 'Ask a doctor first',
    text: 'If you’re pregnant, recovering from surgery, or have a back, neck or heart condition.',
  },
];

export function SafetyStep({ step, saveMutation, onNext }) {
  return (
    <StepLayout
      step={step}
      icon={HeartPulse}
      title="Ready to train safely?"
      message="Three things before your first set."
      footer={
        <>
          <SaveErrorNotice mutation={saveMutation} />
          <Button label="I’m ready" isLoading={saveMutation.isPending} onPress={onNext} />
        </>
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}
