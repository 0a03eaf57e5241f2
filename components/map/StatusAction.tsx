import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { refreshUserLocation, requestUserLocation } from '@/store/machines/locationThunks';
import { retryQuery } from '@/store/machines/machinesSlice';
import type { NoResultsStatus } from '@/store/machines/resultSelectors';

interface StatusActionProps {
  status: NoResultsStatus;
}

/** The main button of StatusPanel. */
export function StatusAction({ status }: StatusActionProps) {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const dispatch = useAppDispatch();
  const isRetryBlocked = useAppSelector((state) => state.machines.isRetryBlocked);

  switch (status) {
    case 'undetermined':
      return (
        <ActionButton
          label={t('map.allowLocation')}
          onPress={() => dispatch(requestUserLocation())}
        />
      );
    case 'denied':
      return (
        <ActionButton
          label={t('common.openSettings')}
          onPress={() => operatingSystem.openAppSettings()}
        />
      );
    case 'disabled':
    case 'unavailable':
      return (
        <ActionButton label={t('common.retry')} onPress={() => dispatch(refreshUserLocation())} />
      );
    case 'refused':
    case 'unreachable':
      return (
        <ActionButton
          label={t('common.retry')}
          isDisabled={isRetryBlocked}
          onPress={() => dispatch(retryQuery())}
        />
      );
    default:
      return null;
  }
}
