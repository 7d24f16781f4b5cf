import { TabScreen } from '../../components/app/TabScreen';

export function ProgressScreen() {
  return <TabScreen title="Progress" />;
}
