import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ToastStack } from '@/components/ui/feedback/ToastStack';
import { ScreenTitle } from '@/components/ui/text/ScreenTitle';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/ui/use-palette';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';
import { useScrollIntoView, type ScrollHandle } from '@/hooks/ui/use-scroll-into-view';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

interface StackScreenProps {
  ref?: Ref<ScrollHandle>;
  title?: string;
  hasBackButton?: boolean;
  headerActions?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  ref,
  title,
  hasBackButton = true,
  headerActions,
  footer,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const navigation = useStackNavigation();
  const { scrollViewRef, contentRef, revealView, revealFocusedInput } = useScrollIntoView();
  useImperativeHandle(ref, () => ({ revealView }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer needs only its margin above it.
      keyboardVerticalOffset={SPACING.md - insets.bottom}
      style={[styles.root, { paddingTop: insets.top }]}
    >
      <View style={styles.toolbar}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.toolbarActions}>{headerActions}</View>
      </View>
      <View style={styles.scrollRegion}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedInput}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.body, !footer && { marginBottom: insets.bottom }]}
          >
            {title !== undefined && <ScreenTitle title={title} />}
            {children}
          </View>
        </ScrollView>
        <ToastStack bottomOffset={footer ? 0 : insets.bottom} />
      </View>
      {footer && (
        <View style={[styles.stickyFooter, { paddingBottom: insets.bottom }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  root: { flex: 1, backgroundColor: palette.background },
  toolbar: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', margin: 6 },
  toolbarActions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  scrollRegion: { flex: 1 },
  body: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  stickyFooter: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
