import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { SPACING } from '@/constants/layout';
import { drawSampleSlip } from '@/dev/drawSampleSlip';
import { createFakePermissionGate, type FakePermissionGate } from '@/dev/fakes/fakePermissionGate';
import { createSamplePhotoContent, SAMPLE_BARCODE_FACTORIES } from '@/dev/sampleVouchers';
import type { DeviceConditions } from '@/dev/scenarios';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import type { Barcode } from '@/types/barcode';
import type { Camera, PhotoViewProps, ScannerViewProps } from '@/types/services/camera';

interface FakeCamera extends Camera, FakePermissionGate {
  /** Mutable. Makes each view report a mount error. */
  hasMountError: boolean;
  /** Mutable. The scanner shows one button per key. */
  barcodeFactories: Record<string, () => Barcode>;
}

export function createFakeCamera({ permissionStatus }: DeviceConditions): FakeCamera {
  function ScannerView({ isTorchOn, onBarcodeScan, onMountError }: ScannerViewProps) {
    useEffect(() => {
      if (camera.hasMountError) onMountError();
    }, [onMountError]);

    return (
      <View testID="scanner-view" style={[styles.scene, isTorchOn && styles.litScene]}>
        <ColorSchemeContext value="light">
          <View style={styles.paper}>
            {Object.entries(camera.barcodeFactories).map(([label, createBarcode]) => (
              <ActionButton
                key={label}
                isCompact
                variant="secondary"
                label={label}
                onPress={() => onBarcodeScan(createBarcode())}
              />
            ))}
          </View>
        </ColorSchemeContext>
      </View>
    );
  }

  function PhotoView({ ref, onReady, onMountError }: PhotoViewProps) {
    const [photoUri] = useState(() => drawSampleSlip(createSamplePhotoContent()));
    useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
    useEffect(() => {
      if (camera.hasMountError) onMountError();
      else onReady();
    }, [onMountError, onReady]);

    return <Image source={{ uri: photoUri }} style={styles.scene} />;
  }

  const camera: FakeCamera = {
    ...createFakePermissionGate(permissionStatus),
    hasMountError: false,
    barcodeFactories: { ...SAMPLE_BARCODE_FACTORIES },
    ScannerView,
    PhotoView,
  };
  return camera;
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#3F3F46' },
  litScene: { backgroundColor: '#A1A1AA' },
  paper: {
    width: 232,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: '#FAFAF9',
    transform: [{ rotate: '-2deg' }],
  },
});
