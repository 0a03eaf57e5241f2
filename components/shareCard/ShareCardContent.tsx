import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoreTile } from '@/components/coupon/StoreTile';
import { ShareCardCode } from '@/components/shareCard/ShareCardCode';
import { CapMark } from '@/components/ui/graphics/CapMark';
import { AppText } from '@/components/ui/text/AppText';
import { SHARE_CARD_COLORS } from '@/constants/shareCard';
import { getCouponBarcode } from '@/domain/barcode/couponBarcode';
import { getStoreName } from '@/domain/coupon/couponIdentity';
import { useValidityText } from '@/hooks/couponDetail/use-validity-text';
import { ColorSchemeContext } from '@/hooks/ui/use-palette';
import { useFormatters } from '@/hooks/use-formatters';
import type { Coupon } from '@/types/coupon';
import { CURRENCY_SYMBOL } from '@/utils/formatters';

const MAX_ONE_LINE_NAME_LENGTH = 16;

interface ShareCardContentProps {
  coupon: Coupon;
  /** The size of one pixel of the PNG in dp. */
  pixelSize: number;
}

/** The image has a fixed size, so no text on it follows the system font scale. */
export function ShareCardContent({ coupon, pixelSize }: ShareCardContentProps) {
  const { t } = useTranslation();
  const { formatGrosze } = useFormatters();
  const validityText = useValidityText(coupon);
  const styles = createCardStyles(pixelSize);
  const storeName = getStoreName(coupon);
  const isNameLong = storeName.length > MAX_ONE_LINE_NAME_LENGTH;

  return (
    <View style={styles.root}>
      <View style={styles.storeRow}>
        <StoreTile issuer={coupon} size={120 * pixelSize} />
        <AppText
          allowFontScaling={false}
          variant="rowAmount"
          numberOfLines={2}
          style={[styles.storeText, isNameLong && styles.longStoreText]}
        >
          {storeName}
        </AppText>
      </View>
      <View>
        <AppText allowFontScaling={false} variant="label" style={styles.labelText}>
          {t('shareCard.couponLabel')}
        </AppText>
        <AppText allowFontScaling={false} variant="rowAmount" style={styles.amountText}>
          {formatGrosze(coupon.amountGrosze)}{' '}
          <AppText allowFontScaling={false} variant="rowAmount" style={styles.unitText}>
            {CURRENCY_SYMBOL}
          </AppText>
        </AppText>
        <AppText allowFontScaling={false} variant="rowTitle" style={styles.validityText}>
          {validityText}
        </AppText>
      </View>
      <ColorSchemeContext value="light">
        <ShareCardCode barcode={getCouponBarcode(coupon)} pixelSize={pixelSize} />
      </ColorSchemeContext>
      <View style={styles.appNameRow}>
        <CapMark size={60 * pixelSize} detailColor={SHARE_CARD_COLORS.background} />
        <AppText allowFontScaling={false} variant="label" style={styles.labelText}>
          Kapsel
        </AppText>
      </View>
    </View>
  );
}

function createCardStyles(pixelSize: number) {
  return StyleSheet.create({
    root: {
      flex: 1,
      justifyContent: 'space-between',
      padding: 60 * pixelSize,
      paddingBottom: 42 * pixelSize,
    },
    storeRow: { flexDirection: 'row', alignItems: 'center', gap: 36 * pixelSize },
    storeText: { flex: 1, fontSize: 66 * pixelSize, textTransform: 'uppercase' },
    longStoreText: { fontSize: 48 * pixelSize },
    labelText: { fontSize: 36 * pixelSize, letterSpacing: 4 * pixelSize },
    amountText: { fontSize: 192 * pixelSize, letterSpacing: -6 * pixelSize },
    unitText: { fontSize: 66 * pixelSize, letterSpacing: 0 },
    validityText: { fontSize: 48 * pixelSize },
    appNameRow: {
      flexDirection: 'row',
      alignSelf: 'center',
      alignItems: 'center',
      gap: 24 * pixelSize,
    },
  });
}
