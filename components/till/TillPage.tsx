import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BrightnessHint } from '@/components/till/BrightnessHint';
import { TillCodeText } from '@/components/till/TillCodeText';
import { TillCouponSummary } from '@/components/till/TillCouponSummary';
import { TillPager } from '@/components/till/TillPager';
import { TillSymbol } from '@/components/till/TillSymbol';
import { ToastStack } from '@/components/ui/feedback/ToastStack';
import { SPACING } from '@/constants/layout';
import type { TillCode } from '@/hooks/till/use-till-code';
import { useTillDisplay } from '@/hooks/till/use-till-display';
import type { TillPages } from '@/hooks/till/use-till-pages';

const MIN_SWIPE_DISTANCE = 32;

interface TillPageProps {
  pages: TillPages;
  code: TillCode;
}

/** Pages replace each other without sliding, so a scanner never has two codes in view. */
export function TillPage({ pages, code }: TillPageProps) {
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const { isBrightnessMaximized, toggleBrightness } = useTillDisplay();
  const { currentCoupon, pageCoupons, redeemedIds, showAdjacentPage } = pages;
  const { drawing, isRotated } = code.layout;
  const sideColumnWidth = drawing && isRotated ? drawing.pixelWidth / pixelRatio + SPACING.lg : 0;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) showAdjacentPage(translationX < 0 ? 1 : -1);
    });

  const symbol = (
    <TillSymbol code={code} isMarkedRedeemed={redeemedIds.includes(currentCoupon.id)} />
  );

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={styles.root} onLayout={code.measureArea}>
        {isRotated && (
          <Pressable accessible={false} onPress={toggleBrightness} style={styles.sideColumn}>
            {symbol}
          </Pressable>
        )}
        <View style={styles.scrollRegion}>
          {/* The key resets the scroll offset, so that each page starts with its code in view. */}
          <ScrollView
            key={currentCoupon.id}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.scrollBody}
          >
            <Pressable accessible={false} onPress={toggleBrightness} style={styles.mainColumn}>
              <View style={styles.codeGroup}>
                {!isRotated && symbol}
                {code.barcode && (
                  <TillCodeText
                    barcode={code.barcode}
                    columnWidth={windowWidth - sideColumnWidth}
                    hasLargeDigits={code.options.hasLargeDigits}
                  />
                )}
              </View>
              <TillCouponSummary
                coupon={currentCoupon}
                areaHeight={code.areaHeight}
                isBesideCode={isRotated}
              />
              <View>
                {pageCoupons.length > 1 && <TillPager pages={pages} />}
                <BrightnessHint isMaximized={isBrightnessMaximized} onPress={toggleBrightness} />
              </View>
            </Pressable>
          </ScrollView>
          <ToastStack bottomOffset={0} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row' },
  sideColumn: { justifyContent: 'center', paddingLeft: SPACING.lg },
  scrollRegion: { flex: 1 },
  scrollBody: { flexGrow: 1 },
  mainColumn: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  codeGroup: { gap: SPACING.sm },
});
