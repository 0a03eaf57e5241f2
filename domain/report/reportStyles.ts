import { PALETTES } from '@/constants/palettes';
import { html } from '@/domain/report/html';

const { primary, text, textSecondary, border, graphicMuted, error, status } = PALETTES.light;

// The printable area of A4 is 653×962 CSS pixels in WebKit and 697×1026 in Chromium.
// Each .page must fit the smaller one, so every line and row has a fixed height.
// prettier-ignore
export const REPORT_STYLES = html`<style>
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${text}; font: 500 11px/14px -apple-system, Roboto, sans-serif; }
h1, h2, th, .brand, .label { color: ${primary}; font-weight: 900; letter-spacing: 1px; text-transform: uppercase; }
h1 { margin-bottom: 18px; font-size: 32px; line-height: 38px; letter-spacing: -1px; }
h1::after { content: ''; display: block; width: 40px; margin-top: 4px; border-top: 6px solid; }
h2 { margin: 20px 0 8px; font-size: 14px; line-height: 18px; }
small { display: block; color: ${textSecondary}; font-size: 9px; line-height: 11px; }

.page + .page { break-before: page; }
header { display: flex; align-items: center; gap: 8px; margin-bottom: 20px; color: ${textSecondary}; }
.brand { flex: 1; font-size: 13px; letter-spacing: 2px; }

.recovered, .figure { padding: 12px 16px; border: 1px solid ${border}; border-radius: 12px; }
.recovered { padding: 16px; border: 2px solid ${primary}; text-align: center; }
.recovered b { display: block; color: ${primary}; font-size: 48px; line-height: 58px; font-weight: 900; }
.figures { display: flex; gap: 8px; margin: 8px 0; }
.figure { flex: 1; }
.figure b { display: block; font-size: 20px; line-height: 26px; font-weight: 900; }

.chart { display: flex; align-items: flex-end; margin-bottom: 14px; font-size: 9px; font-weight: 700; text-align: center; }
.column { flex: 1; min-width: 0; white-space: nowrap; }
.bar { margin: 2px 8px; border-radius: 4px; background: ${graphicMuted}; }
.bar.highest { background: ${primary}; }

table { width: 100%; border-spacing: 0; table-layout: fixed; text-align: left; font-variant-numeric: tabular-nums; }
th { height: 24px; border-bottom: 2px solid; font-size: 9px; }
td { height: 26px; border-bottom: 1px solid ${border}; }
td, td small { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
tfoot td { border-bottom: 0; font-weight: 900; }
.months, .coupons tr > :last-child { text-align: right; }
.months tr > :first-child { text-align: left; }
.months td:first-child { text-transform: capitalize; }
.coupons td { height: 32px; }
.coupons td:first-child { padding-right: 16px; }

.muted { color: ${textSecondary}; }
.redeemed { color: ${status.success.text}; }
.expired { color: ${error}; }
</style>`;
