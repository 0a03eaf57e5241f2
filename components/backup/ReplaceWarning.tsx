import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { findReplaceLosses } from '@/domain/backup/replaceWithBackup';
import { useFormatters } from '@/hooks/use-formatters';
import type { Backup } from '@/types/backup';
import type { Coupon } from '@/types/coupon';
import { sumGrosze } from '@/utils/money';

interface ReplaceWarningProps {
  localCoupons: readonly Coupon[];
  backup: Backup;
}

export function ReplaceWarning({ localCoupons, backup }: ReplaceWarningProps) {
  const { t } = useTranslation();
  const { formatGroszeWithUnit } = useFormatters();
  const { removedCoupons, revertedCount } = findReplaceLosses(localCoupons, backup);
  const activeGrosze = sumGrosze(removedCoupons.filter((coupon) => coupon.status === 'active'));

  const sentences = [
    removedCoupons.length > 0 && t('backup.replace.removed', { count: removedCoupons.length }),
    activeGrosze > 0 &&
      t('backup.replace.activeAmount', { amount: formatGroszeWithUnit(activeGrosze) }),
    revertedCount > 0 && t('backup.replace.reverted', { count: revertedCount }),
  ].filter(Boolean);

  if (sentences.length === 0) return null;
  return <NoticeBox tone="warning" message={sentences.join(' ')} />;
}
