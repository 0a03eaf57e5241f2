import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportBackupRow } from '@/components/backup/ExportBackupRow';
import { ImportBackupRow } from '@/components/backup/ImportBackupRow';
import { ReportSheet } from '@/components/report/ReportSheet';
import { ActionRow } from '@/components/settings/ActionRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';

export function DataSection() {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <SettingsGroup title={t('settings.data.title')} footnote={t('settings.data.footnote')}>
      <ActionRow
        icon="picture-as-pdf"
        title={t('settings.data.exportPdf')}
        onPress={() => setIsReportOpen(true)}
      />
      <ExportBackupRow />
      <ImportBackupRow />
      <ReportSheet isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </SettingsGroup>
  );
}
