import { useTranslation } from 'react-i18next';

import { CapturePrompt } from '@/components/capture/CapturePrompt';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface PhotoSourcePromptProps {
  /** True after a photo gave no field: manual entry becomes the main action. */
  isUnreadable: boolean;
  /** True after the camera or the picker failed to return a photo. */
  isUnavailable: boolean;
  onTakePress: () => void;
  onPickPress: () => void;
}

export function PhotoSourcePrompt({
  isUnreadable,
  isUnavailable,
  onTakePress,
  onPickPress,
}: PhotoSourcePromptProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  useAnnouncement(isUnreadable ? t('capture.photo.unreadable') : undefined);

  return (
    <CapturePrompt
      icon={isUnreadable ? 'image-not-supported' : 'document-scanner'}
      title={t(isUnreadable ? 'capture.photo.unreadable' : 'capture.photo.heading')}
      description={t(isUnreadable ? 'capture.photo.unreadableAdvice' : 'capture.photo.description')}
    >
      {isUnavailable && <NoticeBox tone="danger" message={t('capture.photo.unavailable')} />}
      {isUnreadable && (
        <ActionButton
          icon="edit"
          label={t('capture.enterManually')}
          onPress={() => navigation.replace('AddCoupon')}
        />
      )}
      <ActionButton
        variant={isUnreadable ? 'secondary' : 'primary'}
        icon="photo-camera"
        label={t('capture.photo.take')}
        onPress={onTakePress}
      />
      <ActionButton
        variant="secondary"
        icon="photo-library"
        label={t('capture.photo.pick')}
        onPress={onPickPress}
      />
    </CapturePrompt>
  );
}
