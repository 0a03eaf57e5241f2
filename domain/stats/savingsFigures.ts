import type { Savings } from '@/domain/stats/savings';
import { getTranslator } from '@/locales/i18n';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';

interface SavingsFigure {
  id: 'containers' | 'co2' | 'lost';
  valueText: string;
  label: string;
  isLoss: boolean;
}

/** Formats 1150 as `1,2 kg`. It rounds the integer first, because `(1.15).toFixed(1)` is 1.1. */
export function formatKilograms(massGrams: number, language: Language): string {
  return `${FORMATTERS[language].formatNumber(Math.round(massGrams / 100) / 10, 1)}\u00A0kg`;
}

/** The figures that accompany the recovered amount, in Stats and in the report. */
export function describeSavings(savings: Savings, language: Language): SavingsFigure[] {
  const t = getTranslator(language);
  const { formatNumber, formatGroszeWithUnit } = FORMATTERS[language];
  return [
    {
      id: 'containers',
      valueText: formatNumber(savings.containerCount),
      label: t('stats.containers', { count: savings.containerCount }),
      isLoss: false,
    },
    {
      id: 'co2',
      valueText: formatKilograms(savings.co2Grams, language),
      label: t('stats.co2'),
      isLoss: false,
    },
    {
      id: 'lost',
      valueText: formatGroszeWithUnit(savings.lostGrosze),
      label: t('stats.lost'),
      isLoss: savings.lostGrosze > 0,
    },
  ];
}
