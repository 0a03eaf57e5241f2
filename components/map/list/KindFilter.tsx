import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { useAppSelector } from '@/hooks/use-store';
import { selectConfirmedMachines, selectSortedMachines } from '@/store/machines/resultSelectors';

interface KindFilterProps {
  isConfirmedOnly: boolean;
  onChange: (isConfirmedOnly: boolean) => void;
}

export function KindFilter({ isConfirmedOnly, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  const totalCount = useAppSelector(selectSortedMachines).length;
  const confirmedCount = useAppSelector(selectConfirmedMachines).length;
  return (
    <SegmentedControl
      options={[
        { value: 'all', label: t('map.filter.all', { total: totalCount }) },
        { value: 'confirmed', label: t('map.filter.confirmed', { total: confirmedCount }) },
      ]}
      selectedValue={isConfirmedOnly ? 'confirmed' : 'all'}
      onSelect={(value) => onChange(value === 'confirmed')}
    />
  );
}
