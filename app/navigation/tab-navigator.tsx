import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MapScreen } from '@/app/tabs/map';
import { SettingsScreen } from '@/app/tabs/settings';
import { StatsScreen } from '@/app/tabs/stats';
import { WalletScreen } from '@/app/tabs/wallet';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useReminderPresses } from '@/hooks/root/use-reminder-presses';
import type { TabParamList } from '@/types/navigation';

const { Navigator, Screen } = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useReminderPresses();
  return (
    <>
      <Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
      >
        <Screen name="Wallet" component={WalletScreen} />
        <Screen name="Map" component={MapScreen} />
        <Screen name="Stats" component={StatsScreen} />
        <Screen name="Settings" component={SettingsScreen} />
      </Navigator>
      <BadgeCelebration />
    </>
  );
}
