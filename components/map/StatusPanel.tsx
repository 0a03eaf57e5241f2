import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { SheetHeaderFrame } from '@/components/map/SheetHeaderFrame';
import { StatusAction } from '@/components/map/StatusAction';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import type { NoResultsStatus } from '@/store/machines/resultSelectors';

const MARK_SIZE = 56;

/** Null shows a spinner. */
const STATUS_ICONS: Record<NoResultsStatus, IconName | null> = {
  pending: null,
  undetermined: 'my-location',
  denied: 'location-off',
  disabled: 'location-disabled',
  unavailable: 'location-searching',
  loading: null,
  empty: 'search-off',
  unreachable: 'wifi-off',
  refused: 'hourglass-top',
};

interface StatusPanelProps {
  status: NoResultsStatus;
  onHeightChange: (height: number) => void;
  onOpenCityPicker: () => void;
}

/** Takes the place of the list, says why, and offers the next step. */
export function StatusPanel({ status, onHeightChange, onOpenCityPicker }: StatusPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { sheetInsets, halfOpenHeight, maxFittingPanelHeight } = useMapLayout();
  const [isMarkHidden, setIsMarkHidden] = useState(false);
  const isTabVisible = useAppSelector((state) => state.machines.isTabVisible);
  const icon = STATUS_ICONS[status];
  const title = t(`map.status.${status}.title`);
  useAnnouncement(isTabVisible ? title : undefined);

  function measurePanel({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > maxFittingPanelHeight) setIsMarkHidden(true);
    onHeightChange(Math.round(layout.height));
  }

  return (
    <View style={[styles.root, sheetInsets]}>
      <View style={[styles.panel, { minHeight: halfOpenHeight }]} onLayout={measurePanel}>
        <SheetHeaderFrame />
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.body}>
          <View style={styles.explanation}>
            {icon && !isMarkHidden && <CapMark size={MARK_SIZE} icon={icon} />}
            {!icon && (
              <ActivityIndicator size="large" color={palette.primary} style={styles.spinner} />
            )}
            <AppText isCentered role="heading" variant="sheetTitle">
              {title}
            </AppText>
            <AppText isCentered color="textSecondary">
              {t(`map.status.${status}.description`)}
            </AppText>
          </View>
          <StatusAction status={status} />
          <ActionButton
            variant="secondary"
            label={t('map.cityPicker.title')}
            onPress={onOpenCityPicker}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1 },
  scrollView: { backgroundColor: palette.sheet },
  body: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  spinner: { height: MARK_SIZE },
}));
