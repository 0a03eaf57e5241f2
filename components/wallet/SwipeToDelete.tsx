import {
  useEffect,
  useRef,
  type ComponentPropsWithRef,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { AppIcon } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook, usePalette } from '@/hooks/ui/use-palette';

const DELETE_DISTANCE = 96;
// The library's default of 2 dp turns an imprecise tap into a swipe.
const SWIPE_START_DISTANCE = 12;

// The library's type declaration omits `children`.
const SwipeRowWithChildren = SwipeRow as ComponentType<
  PropsWithChildren<ComponentPropsWithRef<typeof SwipeRow>>
>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The list must not scroll during a swipe. */
  onScrollEnabledChange: (isEnabled: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onScrollEnabledChange, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { width: windowWidth } = useWindowDimensions();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const isReleasedRef = useRef(false);

  // SwipeRow leaves scrolling disabled when it unmounts during a swipe.
  useEffect(() => () => onScrollEnabledChange(true), [onScrollEnabledChange]);

  // SwipeRow also runs its action for a touch that the scroll view or the system has cancelled.
  function deleteIfReleased() {
    if (isReleasedRef.current) onDelete();
    else rowRef.current?.closeRow();
  }

  return (
    <SwipeRowWithChildren
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      rightActivationValue={-DELETE_DISTANCE}
      rightActionValue={-windowWidth}
      // The default halves DELETE_DISTANCE for a row that is dragged back to the right.
      swipeToClosePercent={0}
      // onRightAction runs when the spring is at rest, which takes a second at the default thresholds.
      restDisplacementThreshold={8}
      restSpeedThreshold={400}
      swipeGestureBegan={() => (isReleasedRef.current = false)}
      swipeGestureEnded={() => (isReleasedRef.current = true)}
      onRightAction={deleteIfReleased}
      setScrollEnabled={onScrollEnabledChange}
    >
      <View aria-hidden style={styles.underlay}>
        <View style={styles.deleteLabel}>
          <AppIcon name="delete" color={palette.onDestructive} />
          <AppText variant="label" color="onDestructive" allowFontScaling={false}>
            {t('common.delete')}
          </AppText>
        </View>
      </View>
      <View style={styles.foreground}>{children}</View>
    </SwipeRowWithChildren>
  );
}

const useStyles = createStylesHook((palette) => ({
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Keeps the fill from showing through the card's antialiased corners.
    margin: 1,
    borderRadius: RADII.listCard,
    backgroundColor: palette.destructive,
  },
  deleteLabel: { width: DELETE_DISTANCE, alignItems: 'center', gap: SPACING.xs },
  foreground: { borderRadius: RADII.listCard, backgroundColor: palette.background },
}));
