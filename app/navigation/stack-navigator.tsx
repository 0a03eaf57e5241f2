import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/app/about';
import { AddCouponScreen } from '@/app/add-coupon';
import { CouponDetailScreen } from '@/app/coupon-detail';
import { EditCouponScreen } from '@/app/edit-coupon';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { PhotoReadScreen } from '@/app/photo-read';
import { RecoveryScreen } from '@/app/recovery';
import { ScanScreen } from '@/app/scan';
import { ShareCardScreen } from '@/app/share-card';
import { TillScreen } from '@/app/till';
import { TransitionGuard } from '@/components/navigation/TransitionGuard';
import { SheetHost } from '@/components/ui/sheets/SheetHost';
import { usePalette } from '@/hooks/ui/use-palette';
import type { StackParamList } from '@/types/navigation';

const { Navigator, Screen, Group } = createNativeStackNavigator<StackParamList>();

interface StackNavigatorProps {
  isStateUnreadable: boolean;
}

export function StackNavigator({ isStateUnreadable }: StackNavigatorProps) {
  const { background } = usePalette();
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <SheetHost>
        <Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => (
            <>
              {children}
              <TransitionGuard key={state.routes[state.index]?.key} />
            </>
          )}
        >
          {isStateUnreadable ? (
            <Screen name="Recovery" component={RecoveryScreen} />
          ) : (
            <>
              <Screen name="Tabs" component={TabNavigator} />
              <Screen name="PhotoRead" component={PhotoReadScreen} />
              <Screen name="AddCoupon" component={AddCouponScreen} />
              <Screen name="EditCoupon" component={EditCouponScreen} />
              <Screen name="CouponDetail" component={CouponDetailScreen} />
              <Screen name="ShareCard" component={ShareCardScreen} />
              <Screen name="About" component={AboutScreen} />
              {/* Not a modal presentation: on iOS a native modal would cover the bottom sheets. */}
              <Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
                <Screen name="Scan" component={ScanScreen} />
                <Screen name="Till" component={TillScreen} />
              </Group>
            </>
          )}
        </Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
