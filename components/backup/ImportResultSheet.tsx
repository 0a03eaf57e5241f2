import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { SaveFailureNotice } from '@/components/ui/feedback/SaveFailureNotice';
import { CardFrame } from '@/components/ui/layout/CardFrame';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { KeyValueRow } from '@/components/ui/text/KeyValueRow';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import type { ImportCounts } from '@/types/backup';

interface ImportResultSheetProps {
  counts: ImportCounts;
  onClose: () => void;
}

export function ImportResultSheet({ counts, onClose }: ImportResultSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { addedCount, updatedCount, unchangedCount, removedCount } = counts;
  const title = t('backup.result.title');
  useAnnouncement(title);

  return (
    <ModalSheet isOpen title={title} onClose={onClose}>
      <CardFrame variant="outlined" style={styles.frame}>
        <KeyValueRow label={t('backup.result.added')} value={formatNumber(addedCount)} />
        <KeyValueRow label={t('backup.result.updated')} value={formatNumber(updatedCount)} />
        <KeyValueRow label={t('backup.result.unchanged')} value={formatNumber(unchangedCount)} />
        {removedCount > 0 && (
          <KeyValueRow label={t('backup.result.removed')} value={formatNumber(removedCount)} />
        )}
      </CardFrame>
      {/* The sheet covers the screen's own notice. */}
      <SaveFailureNotice />
      <ActionButton label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.md },
});
