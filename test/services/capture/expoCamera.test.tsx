import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { expoCamera } from '@/services/capture/expoCamera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: ({ ref }) => {
    jest.requireActual('react').useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: 'file:///cache/Camera/1.jpg' }),
    }));
    return null;
  },
}));

const LIDL_CODE = '201002602007000000000001';

function renderScanner(props) {
  render(<expoCamera.ScannerView {...props} />);
  return screen.UNSAFE_getByType(CameraView).props;
}

function collectBarcodes(nativeResult) {
  const barcodes = [];
  renderScanner({ onBarcodeScan: (barcode) => barcodes.push(barcode) }).onBarcodeScanned(
    nativeResult,
  );
  return barcodes;
}

test.each([
  ['ean13', '2000000003504', '2000000003504', 'EAN13', false],
  ['ean13', '012345678905', '0012345678905', 'EAN13', false],
  ['ean8', '20003500', '20003500', 'EAN8', false],
  ['code128', '123456789012', '123456789012', 'CODE128', false],
  ['code128', LIDL_CODE, LIDL_CODE, 'CODE128', true],
  ['qr', LIDL_CODE, LIDL_CODE, 'QR', false],
])('converts the iOS result %s %j', (type, data, code, format, hasLeadingFnc1) => {
  expect(collectBarcodes({ type, data })).toEqual([{ code, format, hasLeadingFnc1 }]);
});

test.each([
  ['upc_a', '012345678905', '0012345678905', 'EAN13', false],
  ['code128', `]C1${LIDL_CODE}`, LIDL_CODE, 'CODE128', true],
  ['code128', LIDL_CODE, LIDL_CODE, 'CODE128', false],
  ['code128', ']C110A\x1D21B', '10A\x1D21B', 'CODE128', true],
  ['qr', ']C1 text', ']C1 text', 'QR', false],
])('converts the Android result %s %j', (type, raw, code, format, hasLeadingFnc1) => {
  expect(collectBarcodes({ type, raw, data: 'display form' })).toEqual([
    { code, format, hasLeadingFnc1 },
  ]);
});

test.each([
  { type: 'qr', raw: 'null', data: 'null' },
  { type: 'qr', data: '' },
  { type: 'pdf417', data: '123' },
])('ignores the result %j', (nativeResult) => {
  expect(collectBarcodes(nativeResult)).toEqual([]);
});

test('requests the four formats and UPC-A', () => {
  expect(renderScanner().barcodeScannerSettings.barcodeTypes).toEqual([
    'code128',
    'ean13',
    'ean8',
    'qr',
    'upc_a',
  ]);
});

test('leaves autofocus at its continuous default', () => {
  expect(renderScanner()).not.toHaveProperty('autofocus');
});

test('passes the torch state and the mount error listener to the camera', () => {
  const onMountError = jest.fn();

  expect(renderScanner({ isTorchOn: true, onMountError })).toMatchObject({
    enableTorch: true,
    onMountError,
  });
});

test('returns the URI of a taken photo', async () => {
  const photoViewRef = createRef();
  render(<expoCamera.PhotoView ref={photoViewRef} />);

  expect(await photoViewRef.current.takePhoto()).toBe('file:///cache/Camera/1.jpg');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission response %j to %s', async (response, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoCamera.getPermissionStatus()).toBe(expectedStatus);
  expect(await expoCamera.requestPermission()).toBe(expectedStatus);
});
