import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/settings/ActionRow';
import { RateForm } from '@/components/settings/RateForm';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { RATE_NOTATIONS, type RateName } from '@/domain/settings/containerRates';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { updateSettings } from '@/store/settingsSlice';

interface RateRowProps {
  icon: IconName;
  rateName: RateName;
}

export function RateRow({ icon, rateName }: RateRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const currentValue = useAppSelector((state) => state.settings[rateName]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { unit, formatValue } = RATE_NOTATIONS[rateName];
  const title = t(`settings.rates.${rateName}.title`);

  function saveRate(value: number) {
    dispatch(updateSettings({ [rateName]: value }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ActionRow
        icon={icon}
        title={title}
        value={`${formatValue(currentValue, formatters)} ${unit}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RateForm rateName={rateName} currentValue={currentValue} onSave={saveRate} />
      </ModalSheet>
    </>
  );
}
