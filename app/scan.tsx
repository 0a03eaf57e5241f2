import { useTranslation } from 'react-i18next';

import { CameraScreen } from '@/components/capture/CameraScreen';
import { DuplicateSheet } from '@/components/capture/DuplicateSheet';
import { ScanAlternatives } from '@/components/capture/ScanAlternatives';
import { Viewfinder } from '@/components/capture/Viewfinder';
import { useBarcodeScan } from '@/hooks/capture/use-barcode-scan';
import { useServices } from '@/hooks/use-services';
import type { StackRouteProps } from '@/types/navigation';

export function ScanScreen({ route, navigation }: StackRouteProps<'Scan'>) {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const { processBarcode, errorReason, duplicateCoupon, resumeScanning } = useBarcodeScan(
    route.params,
  );
  const alternatives = <ScanAlternatives hasOpenForm={route.params?.formRouteKey !== undefined} />;

  return (
    <>
      <CameraScreen
        title={t('capture.scan.title')}
        onClose={() => navigation.goBack()}
        renderPreview={(previewProps) => (
          <ScannerView {...previewProps} onBarcodeScan={processBarcode} />
        )}
        fallbackActions={alternatives}
      >
        <Viewfinder
          target="barcode"
          isError={errorReason !== null}
          instruction={t(errorReason ? 'capture.scan.unusableCode' : 'capture.scan.instruction')}
          detail={t(errorReason ? `validation.${errorReason}` : 'capture.scan.advice')}
        >
          {alternatives}
        </Viewfinder>
      </CameraScreen>
      {duplicateCoupon && (
        <DuplicateSheet
          coupon={duplicateCoupon}
          dismissLabel={t('capture.duplicate.scanAnother')}
          onDismiss={resumeScanning}
        />
      )}
    </>
  );
}
