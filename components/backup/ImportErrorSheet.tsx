import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import type { BackupPicker } from '@/hooks/backup/use-backup-picker';

interface ImportErrorSheetProps {
  picker: BackupPicker;
}

export function ImportErrorSheet({ picker }: ImportErrorSheetProps) {
  const { t } = useTranslation();
  if (picker.errorMessage === null) return null;

  return (
    <ModalSheet isOpen title={t('backup.import.errorTitle')} onClose={picker.clearSelection}>
      <NoticeBox tone="danger" message={picker.errorMessage} />
      <AppText color="textSecondary">{t('backup.import.nothingChanged')}</AppText>
      <ActionButton label={t('backup.import.pickAnotherFile')} onPress={picker.pickBackup} />
    </ModalSheet>
  );
}
