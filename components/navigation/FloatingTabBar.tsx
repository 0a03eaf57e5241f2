import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddCouponButton } from '@/components/navigation/AddCouponButton';
import { TabButton } from '@/components/navigation/TabButton';
import { ToastStack } from '@/components/ui/feedback/ToastStack';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { FLOATING_BAR_HEIGHT, FLOATING_SHADOW, RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Wallet: 'account-balance-wallet',
  Map: 'map',
  Stats: 'bar-chart',
  Settings: 'settings',
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();

  return (
    <>
      <ToastStack bottomOffset={insets.tabBarClearance} />
      <View style={[styles.root, { bottom: insets.bottom }]}>
        <View role="tablist" style={styles.pill}>
          {state.routes.map((route, routeIndex) => {
            const tabName = route.name as keyof TabParamList;
            return (
              <TabButton
                key={route.key}
                icon={TAB_ICONS[tabName]}
                label={t(`common.tabs.${tabName}`)}
                isSelected={routeIndex === state.index}
                onPress={() => {
                  // useScrollToTop listens for this event.
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(tabName, route.params);
                }}
              />
            );
          })}
        </View>
        <AddCouponButton />
      </View>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  pill: {
    flex: 1,
    minHeight: FLOATING_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: palette.border,
    backgroundColor: palette.surfaceMuted,
    boxShadow: FLOATING_SHADOW,
  },
}));
