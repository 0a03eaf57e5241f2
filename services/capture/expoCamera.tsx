import { CameraView, Camera as CameraPermissions } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { CAMERA_BARCODE_TYPES, convertCameraResult } from '@/services/capture/barcodeConversion';
import { convertPermissionResponse } from '@/services/system/expoPermission';
import type { Camera, PhotoViewProps, ScannerViewProps } from '@/types/services/camera';

// Neither view sets `autofocus`: its default focuses continuously, and `on` focuses once and locks.

function ScannerView({ isTorchOn, onBarcodeScan, onMountError }: ScannerViewProps) {
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: CAMERA_BARCODE_TYPES }}
      onBarcodeScanned={(result) => {
        const barcode = convertCameraResult(result);
        if (barcode) onBarcodeScan(barcode);
      }}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PhotoView({ ref, isTorchOn, onReady, onMountError }: PhotoViewProps) {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto requires a mounted CameraView');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermissionStatus: () =>
    CameraPermissions.getCameraPermissionsAsync().then(convertPermissionResponse),
  requestPermission: () =>
    CameraPermissions.requestCameraPermissionsAsync().then(convertPermissionResponse),
  ScannerView,
  PhotoView,
};
