import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { useBackPress } from '@/hooks/ui/use-back-press';
import { ColorSchemeContext, createStylesHook } from '@/hooks/ui/use-palette';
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

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-modal style={styles.modalLayer}>
      {children}
    </View>
  );
}

function PresentedSheet({ title, onClose, children }: Omit<ModalSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const colorScheme = use(ColorSchemeContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isClosingRef = useRef(false);

  useEffect(() => {
    isClosingRef.current = false;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isClosingRef.current = true;
      Keyboard.dismiss();
    };
  }, []);

  useBackPress(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.surface}
      handleIndicatorStyle={styles.grabber}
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

const useStyles = createStylesHook((palette) => ({
  modalLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  surface: {
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: palette.sheet,
  },
  grabber: { width: 40, backgroundColor: palette.graphicMuted },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  titleText: { flex: 1 },
}));
