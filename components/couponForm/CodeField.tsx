import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { ControlledTextField } from '@/components/ui/form/ControlledTextField';
import { BARCODE_FORMAT_NAMES } from '@/constants/barcodeFormatNames';
import { SPACING } from '@/constants/layout';
import { MONOSPACE_FONT_FAMILY } from '@/constants/typography';
import { getCodeFields, getTypedCodeValues } from '@/domain/couponForm/codeValues';
import { describeFieldsReadFromCode } from '@/domain/couponForm/formMessages';
import { changeCode } from '@/domain/couponForm/formSuggestions';
import type { CouponFieldProps } from '@/hooks/couponForm/use-coupon-form';
import { useFormEnvironment } from '@/hooks/couponForm/use-form-environment';
import { BARCODE_FORMATS } from '@/types/barcode';

const FORMAT_OPTIONS = BARCODE_FORMATS.map((value) => ({
  value,
  label: BARCODE_FORMAT_NAMES[value],
}));

interface CodeFieldProps extends CouponFieldProps {
  /** The code that the notice at the top of the form already describes. */
  capturedCode: string | null;
  onScanPress: () => void;
}

export function CodeField({
  control,
  values,
  updateValues,
  capturedCode,
  onScanPress,
}: CodeFieldProps) {
  const { t } = useTranslation();
  const environment = useFormEnvironment();
  const hasCode = values.codeText !== '';
  const isCapturedCode = getCodeFields(values).code === capturedCode;
  const readFieldsHint = isCapturedCode ? undefined : describeFieldsReadFromCode(values, t);

  function applyTypedCode(codeText: string) {
    updateValues((current) =>
      changeCode(current, getTypedCodeValues(current, codeText), environment),
    );
  }

  return (
    <View style={styles.root}>
      <ControlledTextField
        multiline
        control={control}
        name="codeText"
        label={t('couponForm.code')}
        placeholder={t('couponForm.codePlaceholder')}
        hint={hasCode ? readFieldsHint : t('couponForm.codeOptional')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={applyTypedCode}
        style={[styles.textBox, hasCode && styles.monospace]}
        trailingButton={
          <IconButton
            icon="qr-code-scanner"
            label={t('couponForm.scanCode')}
            onPress={onScanPress}
          />
        }
      />
      {hasCode && (
        <SegmentedControl
          options={FORMAT_OPTIONS}
          selectedValue={values.format}
          onSelect={(format) => updateValues(() => ({ format, isFormatInferred: false }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm },
  textBox: { alignSelf: 'center', maxHeight: 140, fontWeight: '500' },
  monospace: { fontSize: 13, fontWeight: '700', fontFamily: MONOSPACE_FONT_FAMILY },
});
