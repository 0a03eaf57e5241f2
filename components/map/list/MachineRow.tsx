import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoreTile } from '@/components/coupon/StoreTile';
import { NavigateButton } from '@/components/map/list/NavigateButton';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { StatusPill } from '@/components/ui/feedback/StatusPill';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { AppText } from '@/components/ui/text/AppText';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '@/constants/layout';
import { useMachineDetails } from '@/hooks/map/use-machine-details';
import { createStylesHook } from '@/hooks/ui/use-palette';
import type { Machine } from '@/types/machine';

const TILE_SIZE = 40;

interface MachineRowProps {
  machine: Machine;
  now: Date;
  isSelected: boolean;
  onPress: (machine: Machine) => void;
}

export const MachineRow = memo(function MachineRow({
  machine,
  now,
  isSelected,
  onPress,
}: MachineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { issuer, title, distanceLabel, openingStatus, couponTotalLabel } = useMachineDetails(
    machine,
    now,
  );
  const { address, kind, openingHours } = machine;
  const kindLabel = t(`map.row.${kind}`);
  const openingLabel = openingStatus === 'unknown' ? null : t(`map.row.${openingStatus}`);
  const identityLabel = [title, distanceLabel, address].filter(Boolean).join(', ');
  const labelParts = [identityLabel, kindLabel, openingLabel, openingHours, couponTotalLabel];

  return (
    <View>
      {isSelected && <View style={styles.selectionOutline} />}
      <TouchTarget
        label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('map.row.hint')}
        aria-selected={isSelected}
        onPress={() => onPress(machine)}
        style={styles.details}
      >
        {issuer ? (
          <StoreTile issuer={issuer} size={TILE_SIZE} />
        ) : (
          <CapMark icon="recycling" size={TILE_SIZE} />
        )}
        <View style={styles.textColumn}>
          <View style={styles.identity}>
            <AppText variant="rowTitle">
              {title}
              {distanceLabel && <AppText color="textSecondary"> ·&nbsp;{distanceLabel}</AppText>}
            </AppText>
            {address && <AppText color="textSecondary">{address}</AppText>}
            <AppText
              variant={kind === 'machine' ? 'pill' : 'caption'}
              color={kind === 'machine' ? 'text' : 'textSecondary'}
            >
              {kindLabel}
            </AppText>
          </View>
          {openingHours && (
            <View style={styles.pillRow}>
              {openingLabel && (
                <StatusPill
                  tone={openingStatus === 'open' ? 'success' : 'danger'}
                  label={openingLabel}
                />
              )}
              <AppText variant="caption" color="textSecondary" style={styles.hoursText}>
                {openingHours}
              </AppText>
            </View>
          )}
          {couponTotalLabel && (
            <AppText variant="pill" color="accent">
              {couponTotalLabel}
            </AppText>
          )}
        </View>
      </TouchTarget>
      <View style={styles.navigateButton}>
        <NavigateButton destination={machine} destinationLabel={identityLabel} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  selectionOutline: {
    position: 'absolute',
    inset: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.listCard,
    borderColor: palette.accent,
    backgroundColor: palette.surfaceMuted,
  },
  details: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  textColumn: { flex: 1, gap: 6 },
  identity: { minHeight: MIN_TOUCH_SIZE, gap: 1, paddingRight: MIN_TOUCH_SIZE + SPACING.sm },
  pillRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  hoursText: { flexShrink: 1 },
  navigateButton: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
}));
