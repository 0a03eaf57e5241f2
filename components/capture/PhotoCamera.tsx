import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraScreen } from '@/components/capture/CameraScreen';
import { ShutterButton } from '@/components/capture/ShutterButton';
import { Viewfinder } from '@/components/capture/Viewfinder';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { useBackPress } from '@/hooks/ui/use-back-press';
import { useServices } from '@/hooks/use-services';
import type { PhotoViewHandle } from '@/types/services/camera';

interface PhotoCameraProps {
  onShutterPress: (takePhoto: PhotoViewHandle['takePhoto']) => void;
  onPickPress: () => void;
  onClose: () => void;
}

export function PhotoCamera({ onShutterPress, onPickPress, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const { PhotoView } = useServices().camera;
  const photoViewRef = useRef<PhotoViewHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);

  useBackPress(onClose, useIsFocused());

  function releaseShutter() {
    if (photoViewRef.current) onShutterPress(photoViewRef.current.takePhoto);
  }

  return (
    <CameraScreen
      title={t('capture.photo.cameraTitle')}
      onClose={onClose}
      renderPreview={(previewProps) => (
        <PhotoView {...previewProps} ref={photoViewRef} onReady={() => setIsCameraReady(true)} />
      )}
      fallbackActions={
        <ActionButton
          variant="secondary"
          icon="photo-library"
          label={t('capture.photo.pick')}
          onPress={onPickPress}
        />
      }
    >
      <Viewfinder target="voucher" instruction={t('capture.photo.instruction')}>
        <ShutterButton isDisabled={!isCameraReady} onPress={releaseShutter} />
      </Viewfinder>
    </CameraScreen>
  );
}
