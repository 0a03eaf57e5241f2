import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllForm } from '@/components/settings/DeleteAllForm';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteAllData } from '@/store/backup/deleteAllData';
import { getCurrentTranslator } from '@/store/backup/getCurrentTranslator';

interface DeleteAllButtonProps {
  /** States in the confirmation sheet what the user would lose. */
  warning: ReactNode;
}

export function DeleteAllButton({ warning }: DeleteAllButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmDeletion() {
    setIsSheetOpen(false);
    const { hasRemainingFiles } = await dispatch(deleteAllData());
    const translate = dispatch(getCurrentTranslator());
    showToast({
      message: translate(`settings.deleteAll.${hasRemainingFiles ? 'filesRemain' : 'success'}`),
    });
  }

  return (
    <>
      <ActionButton
        variant="destructiveSecondary"
        icon="delete-forever"
        label={t('settings.deleteAll.button')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        title={t('settings.deleteAll.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{t('settings.deleteAll.message')}</AppText>
        {warning}
        <DeleteAllForm onConfirm={() => void confirmDeletion()} />
      </ModalSheet>
    </>
  );
}
