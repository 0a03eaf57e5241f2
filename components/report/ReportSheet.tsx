import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PeriodPicker } from '@/components/stats/PeriodPicker';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import { KeyValueRow } from '@/components/ui/text/KeyValueRow';
import { SPACING } from '@/constants/layout';
import { getCalendarYear } from '@/domain/stats/calendarMonth';
import { groupCouponsByMonth, hasRedemptions } from '@/domain/stats/monthGroups';
import { listYears, summarizePeriod } from '@/domain/stats/periodSummary';
import { useReportExport } from '@/hooks/report/use-report-export';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectVisibleCoupons } from '@/store/coupons/couponSelectors';
import { selectLanguage, selectSettings, selectToday } from '@/store/selectors';

interface ReportSheetProps {
  isOpen: boolean;
  /** Defaults to the year of the latest redemption. */
  initialYear?: number;
  onClose: () => void;
}

export function ReportSheet({ isOpen, ...sheetProps }: ReportSheetProps) {
  // Unmounting cancels a running export and stops the recomputation of totals.
  return isOpen ? <OpenReportSheet {...sheetProps} /> : null;
}

function OpenReportSheet({ initialYear, onClose }: Omit<ReportSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const coupons = useAppSelector(selectVisibleCoupons);
  const rates = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const language = useAppSelector(selectLanguage);

  const groups = useMemo(() => groupCouponsByMonth(coupons), [coupons]);
  const [year, setYear] = useState(
    initialYear ?? getCalendarYear(groups.findLast(hasRedemptions)?.month ?? today),
  );
  const { savings } = summarizePeriod(groups, year, rates, today);
  const { exportReport, isExporting, failure } = useReportExport(
    { coupons, year, rates, today, language },
    onClose,
  );

  function selectYear(selectedYear: number) {
    if (!isExporting) setYear(selectedYear);
  }

  return (
    <ModalSheet isOpen title={t('report.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('report.description')}</AppText>
      <PeriodPicker
        periods={listYears(groups, today)}
        selectedPeriod={year}
        onSelect={selectYear}
      />
      <CardFrame style={styles.summary}>
        <KeyValueRow
          label={t('stats.recovered')}
          value={formatGroszeWithUnit(savings.recoveredGrosze)}
        />
        <KeyValueRow
          label={t('report.redeemed')}
          value={t('common.couponCount', { count: savings.redeemedCount })}
        />
      </CardFrame>
      {failure && <NoticeBox tone="danger" message={t(`report.failure.${failure}`)} />}
      <ActionButton
        icon="picture-as-pdf"
        label={t(isExporting ? 'report.creating' : 'report.create')}
        isBusy={isExporting}
        onPress={exportReport}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
});
