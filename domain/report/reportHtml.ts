import { renderCouponPages } from '@/domain/report/couponPages';
import { html } from '@/domain/report/html';
import { REPORT_STYLES } from '@/domain/report/reportStyles';
import { renderSummaryPage } from '@/domain/report/summaryPage';
import { getCalendarYear } from '@/domain/stats/calendarMonth';
import { groupCouponsByMonth } from '@/domain/stats/monthGroups';
import { summarizePeriod } from '@/domain/stats/periodSummary';
import type { ContainerRates } from '@/domain/stats/savings';
import { getTranslator } from '@/locales/i18n';
import type { CalendarDate } from '@/types/calendar';
import type { Coupon } from '@/types/coupon';
import type { Language } from '@/types/settings';
import { buildCapMarkup, CAP_VIEW_BOX_SIZE } from '@/utils/capGeometry';
import { FORMATTERS } from '@/utils/formatters';

export interface ReportInput {
  coupons: readonly Coupon[];
  year: number;
  rates: ContainerRates;
  today: CalendarDate;
  language: Language;
}

const CAP_SYMBOL = html`
  <svg style="display: none">
    <symbol id="cap" viewBox="0 0 ${CAP_VIEW_BOX_SIZE} ${CAP_VIEW_BOX_SIZE}">
      ${{ markup: buildCapMarkup('black', 'white') }}
    </symbol>
  </svg>
`;

function isActiveInYear({ status, issueDate, expiryDate }: Coupon, year: number): boolean {
  return (
    status === 'active' && getCalendarYear(issueDate) <= year && year <= getCalendarYear(expiryDate)
  );
}

/** Builds a self-contained document. It omits coupon codes, which any recipient could spend. */
export function buildReportHtml({ coupons, year, rates, today, language }: ReportInput): string {
  const t = getTranslator(language);
  const summary = summarizePeriod(groupCouponsByMonth(coupons), year, rates, today);
  const listedCoupons = [
    ...summary.groups.flatMap(({ redeemed, expired }) => [...redeemed, ...expired]),
    ...coupons.filter((coupon) => isActiveInYear(coupon, year)),
  ];

  const summaryPage = renderSummaryPage(summary, year, rates, language);
  const emptyList = html`
    <h2>${t('report.document.coupons')}</h2>
    <p class="muted">${t('report.document.noCoupons', { year })}</p>
  `;
  const pageContents =
    listedCoupons.length === 0
      ? [html`${summaryPage}${emptyList}`]
      : [summaryPage, ...renderCouponPages(listedCoupons, language)];

  const title = t('report.document.title', { year });
  const dateText = t('report.document.createdOn', {
    date: FORMATTERS[language].formatCalendarDate(today, 'numeric'),
  });
  const pages = pageContents.map(
    (content, pageIndex) => html`
      <section class="page">
        <header>
          <svg width="28" height="28"><use href="#cap" /></svg>
          <p class="brand">Kapsel</p>
          <p>${title} · ${dateText} · ${pageIndex + 1}/${pageContents.length}</p>
        </header>
        ${content}
      </section>
    `,
  );

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${CAP_SYMBOL}${pages}
      </body>
    </html>`.markup;
}
