import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { SheetBackdrop, SheetHandle, SheetSurface } from '@/components/ui/sheets/SheetDecoration';
import { SheetLayer } from '@/components/ui/sheets/SheetHost';
import { AppText } from '@/components/ui/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useBackPress } from '@/hooks/ui/use-back-press';
import { ColorSchemeContext, usePalette } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet. The caller must then set `isOpen` to false. */
  onClose: () => void;
  /** Mounted on each opening, outside the screen: pass navigation and form state as props. */
  children: ReactNode;
}

export function ModalSheet({ isOpen, ...sheetProps }: ModalSheetProps) {
  // BottomSheetModal keeps its last content and animates out after it is unmounted.
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ title, onClose, children }: Omit<ModalSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useScreenInsets();
  const colorScheme = use(ColorSchemeContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isClosingRef = useRef(false);

  useEffect(() => {
    const modal = modalRef.current;
    isClosingRef.current = false;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isClosingRef.current = true;
      Keyboard.dismiss();
      // An unmount alone leaves the sheet open if its opening animation has not started.
      modal?.dismiss();
    };
  }, []);

  useBackPress(onClose);
  useAnnouncement(title);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      containerComponent={SheetLayer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetSurface}
      backgroundStyle={{ backgroundColor: palette.sheet }}
      handleComponent={SheetHandle}
      handleIndicatorStyle={[styles.grabber, { backgroundColor: palette.graphicMuted }]}
      onDismiss={() => {
        if (!isClosingRef.current) onClose();
      }}
    >
      <ColorSchemeContext value={colorScheme}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            // A second tap during the closing animation must not repeat an action.
            onStartShouldSetResponderCapture={() => isClosingRef.current}
            style={[styles.body, { paddingBottom: insets.bottom + SPACING.sm }]}
          >
            <View style={styles.titleRow}>
              <AppText role="heading" variant="sheetTitle" style={styles.titleText}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </ColorSchemeContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  grabber: { width: 40 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  titleText: { flex: 1 },
});
