import { TabScreen } from '@/components/ui/layout/TabScreen';

export function SettingsScreen() {
  return <TabScreen>{null}</TabScreen>;
}
