import { getStoreName } from '@/domain/coupon/couponIdentity';
import { getStatusDate } from '@/domain/coupon/couponLifecycle';
import { getNotesExcerpt } from '@/domain/coupon/couponSummary';
import { html, type HtmlFragment } from '@/domain/report/html';
import { getTranslator } from '@/locales/i18n';
import type { Coupon } from '@/types/coupon';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';
import { splitIntoChunks } from '@/utils/splitIntoChunks';
import { compareStrings } from '@/utils/text';

const ROWS_PER_PAGE = 26;

function renderRows(coupons: readonly Coupon[], language: Language): HtmlFragment[] {
  const { formatCalendarDate, formatGroszeWithUnit } = FORMATTERS[language];
  const statusLabels = getTranslator(language)('report.status', { returnObjects: true });
  return coupons
    .map((coupon) => ({ coupon, statusDate: getStatusDate(coupon) }))
    .sort((left, right) => compareStrings(left.statusDate, right.statusDate))
    .map(
      ({ coupon, statusDate }) => html`
        <tr>
          <td><b>${getStoreName(coupon)}</b><small>${getNotesExcerpt(coupon.notes)}</small></td>
          <td>${formatCalendarDate(coupon.issueDate, 'numeric')}</td>
          <td class="${coupon.status}">${statusLabels[coupon.status]}</td>
          <td>${formatCalendarDate(statusDate, 'numeric')}</td>
          <td><b>${formatGroszeWithUnit(coupon.amountGrosze)}</b></td>
        </tr>
      `,
    );
}

/** WebKit does not repeat a `thead` across pages, so each page gets a table of its own. */
export function renderCouponPages(coupons: readonly Coupon[], language: Language): HtmlFragment[] {
  const t = getTranslator(language);
  const title = t('report.document.coupons');
  const tableHead = html`
    <thead>
      <tr>
        <th style="width: 47%">${t('report.columns.store')}</th>
        <th style="width: 13%">${t('report.columns.issueDate')}</th>
        <th style="width: 28%" colspan="2">${t('report.columns.status')}</th>
        <th>${t('report.columns.amount')}</th>
      </tr>
    </thead>
  `;

  const rows = renderRows(coupons, language);
  return splitIntoChunks(rows, ROWS_PER_PAGE).map(
    (pageRows) => html`
      <h2>${title}</h2>
      <table class="coupons">
        ${tableHead}
        <tbody>
          ${pageRows}
        </tbody>
      </table>
    `,
  );
}
