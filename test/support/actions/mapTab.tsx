import BottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '@/test/support/actions/userActions';
import { launchApp, renderApp } from '@/test/support/renderApp';

export const WARSAW = { lat: 52.23, lon: 21.012 };

// The library's mock renders no handle and reports no position change.
beforeEach(() => {
  jest.spyOn(BottomSheet.prototype, 'render').mockImplementation(function renderSheet() {
    const { handleComponent: Handle, children } = this.props;
    return (
      <>
        <Handle />
        {children}
      </>
    );
  });
  jest.spyOn(BottomSheet.prototype, 'snapToIndex').mockImplementation(function snapSheet(index) {
    this.props.onChange(index);
  });
});

/** Launches the app, assigns `machineSource` and `locationSource` to the fakes and opens the tab. */
export async function renderMapTab({ machineSource, locationSource, ...options } = {}) {
  const services = await renderApp(options);
  Object.assign(services.machineSource, machineSource);
  Object.assign(services.locationSource, locationSource);
  await openTab('Map');
  return services;
}

export async function reopenMapTab() {
  await openTab('Wallet');
  await openTab('Map');
}

export async function relaunchOnMapTab(services) {
  screen.unmount();
  await launchApp(services);
  await openTab('Map');
}

export function setPosition({ locationSource }, position) {
  locationSource.positionResult = { status: 'found', position };
}

/** Requires the open city picker. */
export async function pickLodz() {
  await enterText('City or town', 'lodz');
  await pressButton('Łódź, łódzkie');
}

export function getMapView() {
  return screen.getByTestId('machine-map');
}

export function getRowLabels() {
  return screen
    .queryAllByHintText('Shows it on the map')
    .map((row) => row.props.accessibilityLabel);
}
