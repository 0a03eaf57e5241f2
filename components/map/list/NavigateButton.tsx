import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/IconButton';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useServices } from '@/hooks/use-services';
import type { Coordinates } from '@/types/coordinates';

interface NavigateButtonProps {
  destination: Coordinates;
  destinationLabel: string;
}

export function NavigateButton({ destination, destinationLabel }: NavigateButtonProps) {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const showToast = useShowToast();

  async function startNavigation() {
    try {
      await operatingSystem.openNavigationApp({ lat: destination.lat, lon: destination.lon });
    } catch {
      showToast({ message: t('map.row.navigationFailure') });
    }
  }

  return (
    <IconButton
      variant="outlined"
      icon="near-me"
      label={t('map.row.navigate', { destination: destinationLabel })}
      onPress={startNavigation}
    />
  );
}
