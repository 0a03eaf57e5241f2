import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { AppText } from '@/components/ui/text/AppText';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <ActionButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <ActionButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </ModalSheet>
  );
}
