import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraFallback } from '@/components/capture/CameraFallback';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ToastStack } from '@/components/ui/feedback/ToastStack';
import { AppText } from '@/components/ui/text/AppText';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { PALETTES } from '@/constants/palettes';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useCameraPermission } from '@/hooks/capture/use-camera-permission';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import type { CameraPreviewProps } from '@/types/services/camera';

interface CameraScreenProps {
  title: string;
  onClose: () => void;
  /** Called only while the screen is focused and the permission is granted. */
  renderPreview: (previewProps: CameraPreviewProps) => ReactNode;
  /** The ways to continue without the camera. */
  fallbackActions: ReactNode;
  /** The overlay above the preview. */
  children: ReactNode;
}

/** A dark full-screen camera with its torch, permission and failure states. */
export function CameraScreen({
  title,
  onClose,
  renderPreview,
  fallbackActions,
  children,
}: CameraScreenProps) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const { permissionStatus, repeatRequest } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status = permissionStatus === 'granted' && hasFailed ? 'failed' : permissionStatus;

  function restartCamera() {
    setHasFailed(false);
    repeatRequest();
  }

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.root}>
        {isFocused && <StatusBar style="light" />}
        <View style={[styles.toolbar, { marginTop: insets.top }]}>
          <IconButton variant="surface" icon="close" label={t('common.close')} onPress={onClose} />
          <AppText
            isCentered
            role="heading"
            variant="sectionTitle"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.titleText}
          >
            {title}
          </AppText>
          <View style={styles.torchSlot}>
            {status === 'granted' && (
              <IconButton
                variant={isTorchOn ? 'filled' : 'surface'}
                icon="flashlight-on"
                label={t(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
        {status === 'granted' && (
          <View style={StyleSheet.absoluteFill}>
            {isFocused && renderPreview({ isTorchOn, onMountError: () => setHasFailed(true) })}
            {children}
          </View>
        )}
        {status !== 'granted' && status !== null && (
          <CameraFallback reason={status} onRetry={restartCamera}>
            {fallbackActions}
          </CameraFallback>
        )}
        <ToastStack bottomOffset={insets.bottom + CONTROL_HEIGHT} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background },
  toolbar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleText: { flex: 1 },
  torchSlot: { width: MIN_TOUCH_SIZE },
});
