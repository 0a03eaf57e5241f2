import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CityPicker } from '@/components/map/CityPicker';
import { MachineSheet, type MachineSheetMethods } from '@/components/map/list/MachineSheet';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapHeader } from '@/components/map/MapHeader';
import { StatusPanel } from '@/components/map/StatusPanel';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import type { City } from '@/constants/cities';
import { useMachineResults } from '@/hooks/map/use-machine-results';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import { useMapLifecycle } from '@/hooks/map/use-map-lifecycle';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { chooseCity } from '@/store/machines/locationThunks';
import { selectAreaCenter, selectMapStatus } from '@/store/machines/resultSelectors';
import type { Coordinates } from '@/types/coordinates';
import type { Machine } from '@/types/machine';

export function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { sheetInsets, halfOpenHeight, mapTopInset } = useMapLayout();
  const results = useMachineResults();
  const status = useAppSelector(selectMapStatus);
  const hasArea = useAppSelector((state) => selectAreaCenter(state) !== null);
  const [statusPanelHeight, setStatusPanelHeight] = useState(halfOpenHeight);
  const panelHeight = status === 'results' ? halfOpenHeight : statusPanelHeight;
  const mapInsets = { top: mapTopInset, bottom: sheetInsets.bottom + panelHeight };
  const { cameraTarget, centerOnArea, centerOnMachine } = useMapCamera(mapInsets);
  const sheetRef = useRef<MachineSheetMethods>(null);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  useMapLifecycle();

  function showArea(center: Coordinates) {
    centerOnArea(center);
    results.clearSelection();
    sheetRef.current?.revealListHeader();
  }

  function showCity(city: City) {
    setIsCityPickerOpen(false);
    dispatch(chooseCity(city));
    showArea(city);
  }

  function showRowOnMap(machine: Machine) {
    results.selectRow(machine.osmId);
    centerOnMachine(machine);
  }

  function showMarkerInList(osmId: string) {
    results.selectMarker(osmId);
    sheetRef.current?.revealFirstRow();
  }

  return (
    <View style={styles.root}>
      <MapCanvas
        cameraTarget={cameraTarget}
        contentInsets={mapInsets}
        machines={results.machines}
        selectedOsmId={results.selectedOsmId}
        onMarkerPress={showMarkerInList}
      />
      <MapHeader
        hasControls={hasArea}
        onOpenCityPicker={() => setIsCityPickerOpen(true)}
        onPositionFound={showArea}
      />
      {status === 'results' ? (
        <MachineSheet ref={sheetRef} results={results} onRowPress={showRowOnMap} />
      ) : (
        <StatusPanel
          status={status}
          onHeightChange={setStatusPanelHeight}
          onOpenCityPicker={() => setIsCityPickerOpen(true)}
        />
      )}
      <View style={[styles.tabBarBackdrop, { height: sheetInsets.bottom }]} />
      <ModalSheet
        isOpen={isCityPickerOpen}
        title={t('map.cityPicker.title')}
        onClose={() => setIsCityPickerOpen(false)}
      >
        <CityPicker onSelect={showCity} />
      </ModalSheet>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
  tabBarBackdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.sheet,
  },
}));
