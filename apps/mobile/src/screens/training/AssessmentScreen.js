import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useWindowDimensions } from 'react-native';

import { MinuteDial } from '../../components/assessment/MinuteDial';
import { Button, Column, Heading, PointList, Screen, Text } from '../../components/ui';
import { ASSESSMENT_WORKOUT } from '../../domain/workouts/workout';
import { usePlan } from '../../hooks/plan/usePlan';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';

const DIAL_HEIGHT_RATIO = 0.2;

const INSTRUCTIONS = [
  {
    icon: Smartphone,
    title: 'Stand your phone on the floor',
    text: 'About two metres away, so it sees you from the side.',
  },
  {
    icon: Volume2,
    title: 'Lie back with knees bent',
    text: 'The countdown starts by itself, and each rep is counted aloud.',
  },
  {
    icon: Repeat,
    title: 'All the way up, all the way down',
    text: 'Rest when you need to. Any number is a good start, even zero.',
  },
];

export function AssessmentScreen({ navigation }) {
  const { height: windowHeight } = useWindowDimensions();
  const { data: plan } = usePlan();
  const startWorkout = useStartWorkout();
  return (
    <Screen
      title="Assessment"
      footer={
        <>
          <Button label="Start the test" onPress={() => startWorkout(ASSESSMENT_WORKOUT)} />
          <Button
            label="Do it later"
            variant="plain"
            isCompact
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <MinuteDial size={windowHeight * DIAL_HEIGHT_RATIO} />
      <Column gap="$sm" marginVertical="$sm">
        <Heading variant="title" textAlign="center">
          {plan ? 'Test yourself again' : 'Find your baseline'}
        </Heading>
        <Text color="$textSecondary" textAlign="center">
          Do as many sit-ups as you can in one minute.{' '}
          {plan
            ? `You get new targets and stay in week ${plan.week}.`
            : 'Your plan is built from the result.'}
        </Text>
      </Column>
      <PointList points={INSTRUCTIONS} />
    </Screen>
  );
}
