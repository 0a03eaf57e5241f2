import { useTranslation } from 'react-i18next';

import { CapturePrompt } from '@/components/capture/CapturePrompt';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface PhotoSourcePromptProps {
  /** True after a photo gave no field: manual entry becomes the main action. */
  isUnreadable: boolean;
  onTakePress: () => void;
  onPickPress: () => void;
}

export function PhotoSourcePrompt({
  isUnreadable,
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
