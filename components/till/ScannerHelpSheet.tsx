import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/controls/OptionRow';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { ModalSheet } from '@/components/ui/sheets/ModalSheet';
import type { TillCodeOptions } from '@/domain/till/tillCodeLayout';
import type { TillCode } from '@/hooks/till/use-till-code';

interface ScannerHelpSheetProps {
  isOpen: boolean;
  code: TillCode;
  onClose: () => void;
}

/** Each option closes the sheet, so that the changed code can be scanned at once. */
export function ScannerHelpSheet({ isOpen, code, onClose }: ScannerHelpSheetProps) {
  const { t } = useTranslation();
  const { barcode, layout, options } = code;

  function toggleOption(optionName: keyof TillCodeOptions) {
    code.toggleOption(optionName);
    onClose();
  }

  function toggleLeadingFnc1() {
    code.toggleLeadingFnc1();
    onClose();
  }

  return (
    <ModalSheet isOpen={isOpen} title={t('till.help.title')} onClose={onClose}>
      {layout.drawing && (
        <OptionRow
          icon={options.isNarrow ? 'open-in-full' : 'close-fullscreen'}
          title={t(options.isNarrow ? 'till.help.widen' : 'till.help.narrow')}
          description={t('till.help.widthHint')}
          onPress={() => toggleOption('isNarrow')}
        />
      )}
      {layout.canRotate && (
        <OptionRow
          icon="screen-rotation"
          title={t(layout.isRotated ? 'till.help.showHorizontally' : 'till.help.showVertically')}
          description={t('till.help.rotationHint')}
          onPress={() => toggleOption('isRotated')}
        />
      )}
      {layout.drawing && barcode?.format === 'CODE128' && (
        <OptionRow
          icon={barcode.hasLeadingFnc1 ? 'toggle-on' : 'toggle-off'}
          title={t(barcode.hasLeadingFnc1 ? 'till.help.disableFnc1' : 'till.help.enableFnc1')}
          description={t('till.help.fnc1Hint')}
          onPress={toggleLeadingFnc1}
        />
      )}
      <OptionRow
        icon="format-size"
        title={t(options.hasLargeDigits ? 'till.help.reduceDigits' : 'till.help.enlargeDigits')}
        description={t('till.help.digitsHint')}
        onPress={() => toggleOption('hasLargeDigits')}
      />
      <NoticeBox tone="neutral" icon="receipt-long" message={t('till.help.usePaper')} />
    </ModalSheet>
  );
}
