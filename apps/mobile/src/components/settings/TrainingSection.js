import { useNavigation } from '@react-navigation/native';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { usePlan } from '../../hooks/plan/usePlan';
import { useUpdateSettings } from '../../hooks/profile/useSettings';
import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { Card, ListRow, Section } from '../ui';
import { SwitchRow } from './SwitchRow';

export function TrainingSection({ settings }) {
  const navigation = useNavigation();
  const { data: plan } = usePlan();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Training">
      <Card variant="list">
        <SwitchRow
          icon={Volume2}
          title="Voice"
          subtitle="Counts reps and calls each set"
          value={settings.isVoiceEnabled}
          onChange={(isVoiceEnabled) => updateSettings.mutate({ isVoiceEnabled })}
        />
        <ListRow
          icon={TimerReset}
          title={plan === null ? 'Take the assessment' : 'Retake the assessment'}
          subtitle="Sets the baseline for your plan"
          onPress={() => navigation.navigate('Assessment')}
        />
      </Card>
      <SaveErrorNotice mutation={updateSettings} />
    </Section>
  );
}
