import { TabScreen } from '@/components/ui/layout/TabScreen';

export function MapScreen() {
  return <TabScreen>{null}</TabScreen>;
}
