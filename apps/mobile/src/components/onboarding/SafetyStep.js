import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';

import { Button, ErrorText, PointList } from '../ui';
import { StepLayout } from './StepLayout';

const POINTS = [
  { icon: Hand, title: 'Go easy on your neck', text: 'Lie on a mat, and never pull on your head.' },
  {
    icon: OctagonAlert,
    title: 'Stop if it hurts',
    text: 'Tired muscles are normal. Sharp pain or dizziness is not.',
  },
  {
    icon: HeartPulse,
    title: 'Ask a doctor first',
    text: 'If you’re pregnant, recovering from surgery, or have a back, neck or heart condition.',
  },
];

export function SafetyStep({ step, isSaving, hasSaveFailed, onNext }) {
  return (
    <StepLayout
      step={step}
      title="Ready to train safely?"
      message="Three things to know before your first set."
      footer={
        <>
          {hasSaveFailed && (
            <ErrorText>That couldn’t be saved. Free some storage and try again.</ErrorText>
          )}
          <Button label="I’m ready" isLoading={isSaving} onPress={onNext} />
        </>
      }
    >
      <PointList points={POINTS} />
    </StepLayout>
  );
}
