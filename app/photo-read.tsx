import { useTranslation } from 'react-i18next';

import { DuplicateSheet } from '@/components/capture/DuplicateSheet';
import { PhotoCamera } from '@/components/capture/PhotoCamera';
import { PhotoProgress } from '@/components/capture/PhotoProgress';
import { PhotoSourcePrompt } from '@/components/capture/PhotoSourcePrompt';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { useCaptureRouting } from '@/hooks/capture/use-capture-routing';
import { usePhotoReading } from '@/hooks/capture/use-photo-reading';
import { useServices } from '@/hooks/use-services';

export function PhotoReadScreen() {
  const { t } = useTranslation();
  const { photoReader } = useServices();
  const { routeCapture, duplicateCoupon, dismissDuplicate } = useCaptureRouting();
  const { state, startReading, cancelReading, showCamera } = usePhotoReading(routeCapture);

  function readPickedPhoto() {
    startReading(photoReader.pickPhoto);
  }

  if (state.step === 'camera') {
    return (
      <PhotoCamera
        onShutterPress={startReading}
        onPickPress={readPickedPhoto}
        onClose={cancelReading}
      />
    );
  }

  if (state.step === 'reading') {
    return (
      <StackScreen
        title={t('capture.photo.title')}
        footer={
          <ActionButton variant="secondary" label={t('common.cancel')} onPress={cancelReading} />
        }
      >
        <PhotoProgress photoUri={state.photoUri} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('capture.photo.title')}>
      <PhotoSourcePrompt
        isUnreadable={state.step === 'unreadable'}
        isUnavailable={state.step === 'unavailable'}
        onTakePress={showCamera}
        onPickPress={readPickedPhoto}
      />
      <NoticeBox tone="neutral" icon="lock" message={t('capture.photo.privacy')} />
      {duplicateCoupon && (
        <DuplicateSheet
          coupon={duplicateCoupon}
          dismissLabel={t('capture.duplicate.readAnother')}
          onDismiss={dismissDuplicate}
        />
      )}
    </StackScreen>
  );
}
