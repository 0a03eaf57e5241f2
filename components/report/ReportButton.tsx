import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import { IconButton } from '@/components/ui/controls/IconButton';

interface ReportButtonProps {
  initialYear?: number;
}

export function ReportButton({ initialYear }: ReportButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="picture-as-pdf"
        variant="surface"
        label={t('report.title')}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet isOpen={isOpen} initialYear={initialYear} onClose={() => setIsOpen(false)} />
    </>
  );
}
