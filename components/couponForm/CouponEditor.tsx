import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AmountField } from '@/components/couponForm/AmountField';
import { CodeField } from '@/components/couponForm/CodeField';
import { NotesField } from '@/components/couponForm/NotesField';
import { PhotoCodeNotice } from '@/components/couponForm/PhotoCodeNotice';
import { SaveButtons } from '@/components/couponForm/SaveButtons';
import { StoreFields } from '@/components/couponForm/StoreFields';
import { ValidityFields } from '@/components/couponForm/ValidityFields';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ConfirmSheet } from '@/components/ui/sheets/ConfirmSheet';
import { getCodeFields, getCodeValues } from '@/domain/couponForm/codeValues';
import { INPUT_NAMES } from '@/domain/couponForm/formErrors';
import { describeCapture } from '@/domain/couponForm/formMessages';
import { changeCode } from '@/domain/couponForm/formSuggestions';
import type { CouponFormValues } from '@/domain/couponForm/formValues';
import { useCouponForm } from '@/hooks/couponForm/use-coupon-form';
import { useDiscardPrompt } from '@/hooks/couponForm/use-discard-prompt';
import { useFormEnvironment } from '@/hooks/couponForm/use-form-environment';
import { useRevealInput } from '@/hooks/couponForm/use-reveal-input';
import { useSaveCoupon } from '@/hooks/couponForm/use-save-coupon';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStaleToastDismissal } from '@/hooks/use-stale-toast-dismissal';
import type { Barcode } from '@/types/barcode';
import type { VoucherCapture } from '@/types/voucherCapture';

interface CouponEditorProps {
  /** Read on the first render only. */
  initialValues: CouponFormValues;
  editedCouponId?: string;
  /** The capture that `initialValues` come from. */
  capture?: VoucherCapture;
  /** Each new object replaces the code in the form. */
  scannedBarcode?: Barcode;
}

export function CouponEditor({
  initialValues,
  editedCouponId,
  capture,
  scannedBarcode,
}: CouponEditorProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const route = useRoute();
  const environment = useFormEnvironment();
  const { form, fieldProps } = useCouponForm(initialValues, editedCouponId);
  const { isDirty } = useFormState({ control: form.control });
  const { screenRef, createSectionRef, revealInput } = useRevealInput();
  const saveCoupon = useSaveCoupon(editedCouponId);
  const isSavedRef = useRef(false);
  const discardPrompt = useDiscardPrompt(isDirty || capture !== undefined, isSavedRef);
  const mode = editedCouponId ? 'edit' : 'add';
  const hasCapturedCode =
    !scannedBarcode && getCodeFields(fieldProps.values).code === capture?.suggestion.code;
  // The previous coupon's "Added" toast would suggest that this one is saved.
  useStaleToastDismissal();

  const applyScannedBarcode = useEffectEvent((barcode: Barcode) => {
    fieldProps.updateValues((values) => changeCode(values, getCodeValues(barcode), environment));
    void form.trigger('codeText');
  });

  useEffect(() => {
    if (scannedBarcode) applyScannedBarcode(scannedBarcode);
  }, [scannedBarcode]);

  function openScanner() {
    Keyboard.dismiss();
    navigation.push('Scan', { formRouteKey: route.key });
  }

  function revealFirstError(errors: FieldErrors<CouponFormValues>) {
    const inputName = INPUT_NAMES.find((name) => errors[name]);
    if (!inputName) return;
    form.setFocus(inputName);
    revealInput(inputName);
  }

  function submitCoupon(nextScreen: 'Wallet' | 'Scan') {
    void form.handleSubmit((fields) => {
      if (isSavedRef.current) return;
      isSavedRef.current = true;
      Keyboard.dismiss();
      const statusFilter = saveCoupon(fields)?.status ?? 'active';
      if (nextScreen === 'Scan') navigation.replace('Scan', { ignoredCode: fields.code });
      else navigation.popTo('Tabs', { screen: 'Wallet', params: { statusFilter } });
    }, revealFirstError)();
  }

  return (
    <StackScreen
      ref={screenRef}
      title={t(`couponForm.title.${mode}`)}
      footer={
        <SaveButtons
          onSave={() => submitCoupon('Wallet')}
          onSaveAndScan={capture?.source === 'code' ? () => submitCoupon('Scan') : undefined}
        />
      }
    >
      {capture && <NoticeBox {...describeCapture(capture, t)} />}
      {capture && hasCapturedCode && (
        <PhotoCodeNotice capture={capture} onScanPress={openScanner} />
      )}
      <View ref={createSectionRef('networkId', 'customStore')} collapsable={false}>
        <StoreFields {...fieldProps} />
      </View>
      <View ref={createSectionRef('amountText')} collapsable={false}>
        <AmountField {...fieldProps} />
      </View>
      <View ref={createSectionRef('issueDate', 'expiryDate')} collapsable={false}>
        <ValidityFields {...fieldProps} isCaptured={capture !== undefined} />
      </View>
      <View ref={createSectionRef('codeText')} collapsable={false}>
        <CodeField
          {...fieldProps}
          capturedCode={capture?.suggestion.code ?? null}
          onScanPress={openScanner}
        />
      </View>
      <View ref={createSectionRef('notes')} collapsable={false}>
        <NotesField {...fieldProps} />
      </View>
      <ConfirmSheet
        isOpen={discardPrompt.isPromptOpen}
        title={t(`couponForm.discard.${mode}.title`)}
        message={t(`couponForm.discard.${mode}.message`)}
        confirmLabel={t('couponForm.discard.confirm')}
        cancelLabel={t('couponForm.discard.cancel')}
        onConfirm={discardPrompt.discardChanges}
        onCancel={discardPrompt.resumeEditing}
      />
    </StackScreen>
  );
}
