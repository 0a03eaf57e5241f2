import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CapturePrompt } from '@/components/capture/CapturePrompt';
import { ActionButton } from '@/components/ui/controls/ActionButton';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import { useServices } from '@/hooks/use-services';

interface CameraFallbackProps {
  /** `undetermined`: the user refused, but the system can prompt again. */
  reason: 'undetermined' | 'denied' | 'failed';
  onRetry: () => void;
  children: ReactNode;
}

export function CameraFallback({ reason, onRetry, children }: CameraFallbackProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const { operatingSystem } = useServices();
  const textKey = reason === 'failed' ? 'capture.camera.failed' : 'capture.camera.denied';
  useAnnouncement(t(`${textKey}.title`));

  return (
    <ScrollView contentContainerStyle={[styles.body, { paddingBottom: insets.bottom }]}>
      <View style={styles.promptRegion}>
        <CapturePrompt
          icon="no-photography"
          title={t(`${textKey}.title`)}
          description={t(`${textKey}.description`)}
        >
          {reason !== 'denied' && (
            <ActionButton
              label={t(reason === 'failed' ? 'common.retry' : 'capture.camera.allow')}
              onPress={onRetry}
            />
          )}
          {reason !== 'failed' && (
            <ActionButton
              variant={reason === 'denied' ? 'primary' : 'secondary'}
              label={t('common.openSettings')}
              onPress={() => void operatingSystem.openAppSettings()}
            />
          )}
        </CapturePrompt>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  promptRegion: { flexGrow: 1, justifyContent: 'center' },
});
