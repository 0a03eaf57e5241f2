import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import type { DateTimeDialogProps } from '@/types/services/dateTimeDialog';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimeDialog({
  isOpen,
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const colorScheme = use(ColorSchemeContext);
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = INPUT_PATTERNS[mode];

  function confirmValue() {
    if (!inputRef.current?.reportValidity()) return;
    onConfirm(parse(inputRef.current.value, pattern, initialValue));
    onClose();
  }

  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onClose}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={format(initialValue, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={{
          colorScheme,
          padding: 16,
          border: '2px solid',
          borderRadius: 8,
          font: '600 18px system-ui',
        }}
      />
      <ActionButton label={t('common.done')} onPress={confirmValue} />
    </ModalSheet>
  );
}
