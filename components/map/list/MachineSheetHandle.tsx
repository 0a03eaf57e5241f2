import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetHeaderFrame } from '@/components/map/SheetHeaderFrame';
import { IconButton } from '@/components/ui/controls/IconButton';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectCityName, selectResultsWarning } from '@/store/machines/resultSelectors';
import { selectToday } from '@/store/selectors';
import { getCalendarDate } from '@/utils/calendarDate';

/** BottomSheet passes no custom props to its handle component. */
export const SheetExpansionContext = createContext<{
  isExpanded: boolean;
  toggleExpansion: () => void;
} | null>(null);

function useResultsTitle(): string {
  const { t } = useTranslation();
  const cityName = useAppSelector(selectCityName);
  const warning = useAppSelector(selectResultsWarning);
  if (warning) return t('map.sheet.savedTitle');
  return cityName ?? t('map.sheet.nearbyTitle');
}

function useFetchTimeLabel(): string | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const today = useAppSelector(selectToday);
  const isQuerying = useAppSelector((state) => state.machines.isQuerying);
  const fetchedAt = useAppSelector((state) => state.machines.cache?.fetchedAt);
  if (isQuerying) return t('map.sheet.refreshing');
  if (!fetchedAt) return null;

  const fetchTime = new Date(fetchedAt);
  return getCalendarDate(fetchTime) === today
    ? t('map.sheet.fetchedToday', { time: formatInstant(fetchTime, 'time') })
    : t('map.sheet.fetchedOn', { date: formatInstant(fetchTime, 'numeric') });
}

export function MachineSheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const expansion = use(SheetExpansionContext);
  const title = useResultsTitle();
  const fetchTimeLabel = useFetchTimeLabel();

  return (
    <SheetHeaderFrame>
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="sheetTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.titleText}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.fetchTime}
        >
          {fetchTimeLabel}
        </AppText>
        {expansion && (
          <IconButton
            icon={expansion.isExpanded ? 'expand-more' : 'expand-less'}
            label={t(expansion.isExpanded ? 'map.sheet.collapse' : 'map.sheet.expand')}
            onPress={expansion.toggleExpansion}
          />
        )}
      </View>
    </SheetHeaderFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.graphicMuted,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  titleText: { flexShrink: 1 },
  fetchTime: { flex: 1, minWidth: 84, paddingLeft: SPACING.sm, textAlign: 'right' },
}));
