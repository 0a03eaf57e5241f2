import { format } from 'date-fns/format';
import { getUnixTime } from 'date-fns/getUnixTime';

import { getValidityDays } from '@/domain/voucher/validityPeriod';
import type { Barcode } from '@/types/barcode';
import type { PhotoContent } from '@/types/services/photoReader';
import { addCalendarDays, getCalendarDate } from '@/utils/calendarDate';
import { computeCheckDigit } from '@/utils/checkDigit';

// Every code in this file is synthetic.

/** A voucher of 10.00 zł, issued at the current second. */
function createBiedronkaBarcode(): Barcode {
  const digits = `9841000000000${getUnixTime(new Date())}0100`;
  return { code: digits + computeCheckDigit(digits), format: 'CODE128', hasLeadingFnc1: false };
}

export const SAMPLE_BARCODE_FACTORIES: Record<string, () => Barcode> = {
  Biedronka: createBiedronkaBarcode,
  Lidl: () => ({ code: '201002602007000000000001', format: 'CODE128', hasLeadingFnc1: true }),
  'EAN-13': () => ({ code: '2000000003504', format: 'EAN13', hasLeadingFnc1: false }),
  'EAN-8': () => ({ code: '20003500', format: 'EAN8', hasLeadingFnc1: false }),
  QR: () => ({ code: 'KAUCJA-0077-0350', format: 'QR', hasLeadingFnc1: false }),
};

export function createSamplePhotoContent(): PhotoContent {
  const now = new Date();
  const today = getCalendarDate(now);
  return {
    textLines: [
      'Biedronka',
      'Jeronimo Martins Polska S.A.',
      '12 x Butelka plastikowa 0.50zl  6,00zł',
      '8 x Puszka 0.50zl  4,00zł',
      'Suma:10,00zł',
      `DATA WYDRUKU: ${format(now, 'yyyy-MM-dd HH:mm')}`,
      'Do wykorzystania do dnia:',
      addCalendarDays(today, getValidityDays('biedronka', today)),
    ],
    barcodes: [createBiedronkaBarcode()],
  };
}
