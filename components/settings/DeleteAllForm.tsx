import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { isConfirmationTyped } from '@/domain/settings/typedConfirmation';

interface DeleteAllFormProps {
  onConfirm: () => void;
}

export function DeleteAllForm({ onConfirm }: DeleteAllFormProps) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { typedText: '' } });
  const typedText = useWatch({ control, name: 'typedText' });
  const word = t('settings.deleteAll.word');

  return (
    <>
      <ControlledTextField
        isInSheet
        control={control}
        name="typedText"
        label={t('settings.deleteAll.fieldLabel', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ActionButton
        variant="destructive"
        label={t('settings.deleteAll.confirm')}
        isDisabled={!isConfirmationTyped(typedText, word)}
        onPress={onConfirm}
      />
    </>
  );
}
