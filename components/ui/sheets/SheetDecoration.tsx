import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';

// The library's defaults give each of these views a control role and an English label.
const DECORATIVE_PROPS = { accessible: false, accessibilityLabel: null, accessibilityRole: null };

export function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...DECORATIVE_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function SheetHandle(handleProps: BottomSheetHandleProps) {
  return <BottomSheetHandle {...handleProps} {...DECORATIVE_PROPS} accessibilityHint={null} />;
}

export function SheetSurface({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.surface]} />;
}

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
});
