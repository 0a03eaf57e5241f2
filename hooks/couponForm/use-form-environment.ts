import type { FormEnvironment } from '@/domain/couponForm/formValues';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';

export function useFormEnvironment(): FormEnvironment {
  const { formatGrosze } = useFormatters();
  const today = useAppSelector(selectToday);
  return { today, formatGrosze };
}
