import { TabScreen } from '@/components/ui/layout/TabScreen';

export function StatsScreen() {
  return <TabScreen>{null}</TabScreen>;
}
