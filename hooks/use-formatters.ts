import { useAppSelector } from '@/hooks/use-store';
import { selectLanguage } from '@/store/selectors';
import { FORMATTERS, type Formatters } from '@/utils/formatters';

export function useFormatters(): Formatters {
  return FORMATTERS[useAppSelector(selectLanguage)];
}
