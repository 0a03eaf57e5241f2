import { encodeBarcode } from '@/domain/barcodeEncoding';
import type { Barcode } from '@/types/barcode';
import type { PhotoContent } from '@/types/services/photoReader';
import { escapeHtml } from '@/utils/text';

function drawBars(barcode: Barcode): string {
  const [modules = []] = encodeBarcode(barcode);
  const path = modules.map((isDark, index) => (isDark ? `M${index} 0h1v56h-1z` : '')).join('');
  return `<path transform="translate(${-modules.length / 2} 62)" d="${path}"/>
    <text y="134">${escapeHtml(barcode.code)}</text>`;
}

/** Returns an SVG data URI of a paper voucher on a table, centred in a portrait image. */
export function drawSampleSlip({ textLines, barcodes: [barcode] }: PhotoContent): string {
  const [heading = '', ...bodyLines] = textLines.map(escapeHtml);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="780"
    viewBox="-180 -390 360 780" font-family="monospace" font-size="9" text-anchor="middle">
    <rect x="-180" y="-390" width="360" height="780" fill="#57534E"/>
    <g transform="rotate(-2)">
      <rect x="-116" y="-156" width="232" height="312" fill="#FAFAF9"/>
      <text y="-116" font-size="22" font-weight="bold">${heading}</text>
      ${bodyLines.map((line, index) => `<text y="${index * 21 - 88}">${line}</text>`).join('')}
      ${barcode ? drawBars(barcode) : ''}
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
