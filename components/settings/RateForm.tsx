import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { TextLink } from '@/components/ui/controls/TextLink';
import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { parseRate, RATE_NOTATIONS, type RateName } from '@/domain/settings/containerRates';
import { useFormatters } from '@/hooks/use-formatters';

const MAX_TEXT_LENGTH = 16;

interface RateFormProps {
  rateName: RateName;
  currentValue: number;
  onSave: (value: number) => void;
}

export function RateForm({ rateName, currentValue, onSave }: RateFormProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { unit, formatValue } = RATE_NOTATIONS[rateName];
  const defaultValue = DEFAULT_SETTINGS[rateName];
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { rateText: formatValue(currentValue, formatters) },
  });

  const submitRate = handleSubmit(({ rateText }) => {
    const value = parseRate(rateName, rateText);
    if (value === null) setError('rateText', { message: t(`settings.rates.${rateName}.error`) });
    else onSave(value);
  });

  return (
    <>
      <ControlledTextField
        isInSheet
        selectTextOnFocus
        control={control}
        name="rateText"
        label={t(`settings.rates.${rateName}.fieldLabel`)}
        hint={t(`settings.rates.${rateName}.hint`)}
        unit={unit}
        keyboardType="decimal-pad"
        maxLength={MAX_TEXT_LENGTH}
        onSubmitEditing={() => void submitRate()}
      />
      <ActionButton label={t('common.save')} onPress={() => void submitRate()} />
      {currentValue !== defaultValue && (
        <TextLink
          label={t('settings.rates.restoreDefault', {
            value: formatValue(defaultValue, formatters),
            unit,
          })}
          onPress={() => onSave(defaultValue)}
        />
      )}
    </>
  );
}
