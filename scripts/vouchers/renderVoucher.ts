import { encodeBarcode } from '@/domain/barcodeEncoding';
import type { SyntheticVoucher } from '@/scripts/vouchers/generateVouchers';
import { BARCODE_ROW, INVERSE_PREFIX, LOGO_PREFIX } from '@/scripts/vouchers/voucherTemplate';
import type { Barcode } from '@/types/barcode';

// Lengths are pixels.
const PAPER_WIDTH = 720;
const PAPER_CENTER = PAPER_WIDTH / 2;
const MARGIN = 24;
const MODULE_WIDTH = 3;
const TEXT_ROW_HEIGHT = 40;
const TALL_ROW_HEIGHT = 100;

interface RenderedRow {
  markup: string;
  height: number;
}

function renderBars(barcode: Barcode): string {
  const [modules = []] = encodeBarcode(barcode);
  const left = Math.round(PAPER_CENTER - (modules.length * MODULE_WIDTH) / 2);
  const bars = modules.map((isBlack, index) =>
    isBlack ? `M${left + index * MODULE_WIDTH} 10h${MODULE_WIDTH}v88h-${MODULE_WIDTH}Z` : '',
  );
  return `<path d="${bars.join('')}"/>`;
}

function renderTextRow(row: string): string {
  const [leftText, rightText] = row.split('\t');
  if (!rightText) return `<text x="${PAPER_CENTER}" y="30">${row}</text>`;
  return `<text x="${MARGIN}" y="30" text-anchor="start">${leftText}</text>
    <text x="${PAPER_WIDTH - MARGIN}" y="30" text-anchor="end">${rightText}</text>`;
}

function renderRow(row: string, barcode: Barcode): RenderedRow {
  if (row === BARCODE_ROW) return { markup: renderBars(barcode), height: TALL_ROW_HEIGHT };
  if (row.startsWith(INVERSE_PREFIX)) {
    const markup = `<rect x="${MARGIN}" y="14" width="${PAPER_WIDTH - 2 * MARGIN}" height="76"/>
      <text x="${PAPER_CENTER}" y="70" font-size="50" font-weight="bold" fill="white">${row.replace(INVERSE_PREFIX, '')}</text>`;
    return { markup, height: TALL_ROW_HEIGHT };
  }
  if (row.startsWith(LOGO_PREFIX)) {
    // Outlined letters, because text recognition rarely reads a real logo.
    const markup = `<text x="${PAPER_CENTER}" y="76" font-size="76" font-weight="bold" font-style="italic"
      fill="none" stroke="black" stroke-width="2">${row.replace(LOGO_PREFIX, '')}</text>`;
    return { markup, height: TALL_ROW_HEIGHT };
  }
  return { markup: renderTextRow(row), height: TEXT_ROW_HEIGHT };
}

/** Returns an SVG document of the undamaged voucher. */
export function renderVoucher({ rows, barcode }: SyntheticVoucher, fontFamily: string): string {
  let top = MARGIN;
  let body = '';
  for (const row of rows) {
    const { markup, height } = renderRow(row, barcode);
    body += `<g transform="translate(0 ${top})">${markup}</g>`;
    top += height;
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PAPER_WIDTH}" height="${top + 2 * MARGIN}"
    font-family="${fontFamily}" font-size="27" text-anchor="middle">
    <rect width="100%" height="100%" fill="white"/>${body}</svg>`;
}
