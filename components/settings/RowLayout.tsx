import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_DIVIDER_WIDTH } from '@/components/settings/SettingsGroup';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';

const ICON_SIZE = 20;

interface RowLayoutProps {
  icon: IconName;
  title: string;
  /** Wraps below the title when it does not fit beside it. */
  value?: ReactNode;
  accessory?: ReactNode;
  description?: string;
  /** Shown below the description. */
  children?: ReactNode;
}

/** The layout of every row of a SettingsGroup. */
export function RowLayout({
  icon,
  title,
  value,
  accessory,
  description,
  children,
}: RowLayoutProps) {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <View style={styles.headline}>
        <AppIcon name={icon} size={ICON_SIZE} />
        <View style={styles.titleAndValue}>
          <AppText variant="rowTitle" style={styles.titleText}>
            {title}
          </AppText>
          {value}
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {description !== undefined && (
        <View style={styles.details}>
          <AppText color="textSecondary">{description}</AppText>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    gap: 2,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderTopWidth: ROW_DIVIDER_WIDTH,
    borderTopColor: palette.border,
  },
  headline: { minHeight: 28, flexDirection: 'row', alignItems: 'center' },
  titleAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginLeft: SPACING.md,
  },
  titleText: { flexShrink: 1, fontWeight: '600' },
  accessory: { marginLeft: SPACING.xs },
  details: { gap: SPACING.md, marginLeft: ICON_SIZE + SPACING.md },
}));
