import { useTranslation } from 'react-i18next';

import { getStoreKey } from '@/domain/coupon/couponIdentity';
import { findMachineIssuer, getMachineTitle } from '@/domain/map/machineIdentity';
import { getOpeningStatus } from '@/domain/map/openingHours';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveGroszeByStoreKey } from '@/store/machines/resultSelectors';
import { selectUserPosition } from '@/store/machines/searchSelectors';
import type { Machine } from '@/types/machine';
import { formatMeters, getDistanceMeters } from '@/utils/distance';

/** The values of a list row that are derived from `machine`, the position and the wallet. */
export function useMachineDetails(machine: Machine, now: Date) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const userPosition = useAppSelector(selectUserPosition);
  const issuer = findMachineIssuer(machine);
  const couponTotalGrosze = useAppSelector(
    (state) => issuer && selectActiveGroszeByStoreKey(state).get(getStoreKey(issuer)),
  );

  return {
    issuer,
    title: getMachineTitle(machine) ?? t('map.row.untitled'),
    distanceLabel:
      userPosition && formatMeters(getDistanceMeters(userPosition, machine), formatters),
    openingStatus: machine.openingHours ? getOpeningStatus(machine.openingHours, now) : 'unknown',
    couponTotalLabel: couponTotalGrosze
      ? t('map.row.couponTotal', { amount: formatters.formatGroszeWithUnit(couponTotalGrosze) })
      : null,
  };
}
