import { TabScreen } from '../../components/app/TabScreen';

export function JournalScreen() {
  return <TabScreen title="Journal" />;
}
