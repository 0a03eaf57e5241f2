import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ScreenTitle } from '@/components/ui/text/ScreenTitle';
import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import { useShowToast } from '@/hooks/ui/use-toasts';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { requestUserLocation } from '@/store/machines/locationThunks';
import { selectUserPosition } from '@/store/machines/searchSelectors';
import type { Coordinates } from '@/types/coordinates';

interface MapHeaderProps {
  hasControls: boolean;
  onOpenCityPicker: () => void;
  onPositionFound: (position: Coordinates) => void;
}

export function MapHeader({ hasControls, onOpenCityPicker, onPositionFound }: MapHeaderProps) {
  const { t } = useTranslation();
  const { operatingSystem } = useServices();
  const styles = useStyles();
  const insets = useScreenInsets();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isLocating = useAppSelector((state) => state.machines.isLocating);
  const hasPosition = useAppSelector((state) => selectUserPosition(state) !== null);

  async function locateUser() {
    const location = await dispatch(requestUserLocation());
    if (location.status === 'found') {
      onPositionFound(location.position);
    } else if (location.status === 'denied') {
      showToast({
        message: t('map.status.denied.title'),
        action: { label: t('common.openSettings'), onPress: operatingSystem.openAppSettings },
      });
    } else if (location.status !== 'undetermined') {
      showToast({ message: t(`map.status.${location.status}.title`) });
    }
  }

  return (
    <View style={[styles.root, { top: insets.top + SPACING.lg }]}>
      <View style={styles.titleBackground}>
        <ScreenTitle title={t('common.tabs.Map')} />
      </View>
      {hasControls && (
        <>
          <IconButton
            variant="surface"
            icon="search"
            label={t('map.searchCity')}
            onPress={onOpenCityPicker}
          />
          <IconButton
            variant="surface"
            icon={hasPosition ? 'my-location' : 'location-searching'}
            label={t('map.showMyLocation')}
            isDisabled={isLocating}
            onPress={locateUser}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // Hides the map labels under the title. The margins keep the title aligned with the other tabs.
  titleBackground: {
    marginTop: -SPACING.xs,
    marginLeft: -SPACING.sm,
    marginRight: 'auto',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.outlinedCard,
    backgroundColor: palette.background,
  },
}));
