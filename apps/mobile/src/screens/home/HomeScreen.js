import { TabScreen } from '../../components/app/TabScreen';

export function HomeScreen() {
  return <TabScreen title="Home" />;
}
