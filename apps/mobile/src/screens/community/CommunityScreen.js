import { TabScreen } from '../../components/app/TabScreen';

export function CommunityScreen() {
  return <TabScreen title="Community" />;
}
