import { getStoreName } from '@/domain/coupon/couponIdentity';
import { isRedeemed } from '@/domain/coupon/couponLifecycle';
import { getNotesExcerpt } from '@/domain/coupon/couponSummary';
import { html, type HtmlFragment } from '@/domain/report/html';
import { getTranslator } from '@/locales/i18n';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';
import type { Language } from '@/types/settings';
import { getCalendarDate } from '@/utils/calendarDate';
import { FORMATTERS } from '@/utils/formatters';
import { compareStrings } from '@/utils/text';

const ROWS_PER_PAGE = 26;

/** Equals the `numeric` date style, which parses a date-fns pattern and is too slow for each row. */
function formatRowDate(date: CalendarDate): string {
  return `${date.slice(8)}.${date.slice(5, 7)}.${date.slice(0, 4)}`;
}

function getStatusDate(coupon: Coupon): CalendarDate {
  return isRedeemed(coupon) ? getCalendarDate(new Date(coupon.redeemedAt)) : coupon.expiryDate;
}

function renderRows(coupons: readonly Coupon[], language: Language): HtmlFragment[] {
  const { formatGroszeWithUnit } = FORMATTERS[language];
  const statusLabels = getTranslator(language)('report.status', { returnObjects: true });
  return coupons
    .map((coupon) => ({ coupon, statusDate: getStatusDate(coupon) }))
    .sort((left, right) => compareStrings(left.statusDate, right.statusDate))
    .map(
      ({ coupon, statusDate }) => html`
        <tr>
          <td><b>${getStoreName(coupon)}</b><small>${getNotesExcerpt(coupon.notes)}</small></td>
          <td>${formatRowDate(coupon.issueDate)}</td>
          <td class="${coupon.status}">${statusLabels[coupon.status]}</td>
          <td>${formatRowDate(statusDate)}</td>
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
  const pages: HtmlFragment[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_PAGE) {
    pages.push(html`
      <h2>${title}</h2>
      <table class="coupons">
        ${tableHead}
        <tbody>
          ${rows.slice(startIndex, startIndex + ROWS_PER_PAGE)}
        </tbody>
      </table>
    `);
  }
  return pages;
}
