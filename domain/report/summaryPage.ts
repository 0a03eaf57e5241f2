import { html, type HtmlFragment } from '@/domain/report/html';
import { getFirstDay } from '@/domain/stats/calendarMonth';
import { buildChartBars } from '@/domain/stats/chartBars';
import type { PeriodSummary } from '@/domain/stats/periodSummary';
import type { ContainerRates, Savings } from '@/domain/stats/savings';
import { describeSavings, formatKilograms } from '@/domain/stats/savingsFigures';
import { getTranslator } from '@/locales/i18n';
import type { Language } from '@/types/settings';
import { FORMATTERS } from '@/utils/formatters';

const MAX_BAR_HEIGHT = 130;

function renderTotals(savings: Savings, language: Language): HtmlFragment {
  const t = getTranslator(language);
  const figures = describeSavings(savings, language).map(
    ({ valueText, label, isLoss }) => html`
      <div class="figure">
        <b class="${isLoss ? 'expired' : ''}">${valueText}</b>
        <p class="muted">${label}</p>
      </div>
    `,
  );
  return html`
    <div class="recovered">
      <p class="label">${t('stats.recovered')}</p>
      <b>${FORMATTERS[language].formatGroszeWithUnit(savings.recoveredGrosze)}</b>
      <p class="muted">${t('common.couponCount', { count: savings.redeemedCount })}</p>
    </div>
    <div class="figures">${figures}</div>
  `;
}

function renderChart({ monthlySavings }: PeriodSummary, language: Language): HtmlFragment {
  const { formatCalendarDate, formatGrosze } = FORMATTERS[language];
  const columns = buildChartBars(monthlySavings, MAX_BAR_HEIGHT).map(
    ({ month, recoveredGrosze, height, isHighest }) => html`
      <div class="column">
        <p>${recoveredGrosze > 0 ? formatGrosze(recoveredGrosze) : ''}</p>
        <div class="bar ${isHighest ? 'highest' : ''}" style="height: ${height}px"></div>
        <p class="muted">${formatCalendarDate(getFirstDay(month), 'monthShort')}</p>
      </div>
    `,
  );
  return html`<div class="chart">${columns}</div>`;
}

function renderSavingsRow(label: string, savings: Savings, language: Language): HtmlFragment {
  const { formatNumber, formatGroszeWithUnit } = FORMATTERS[language];
  return html`
    <tr class="${savings.redeemedCount === 0 ? 'muted' : ''}">
      <td>${label}</td>
      <td>${formatNumber(savings.redeemedCount)}</td>
      <td>${formatNumber(savings.containerCount)}</td>
      <td>${formatKilograms(savings.co2Grams, language)}</td>
      <td class="${savings.lostGrosze > 0 ? 'expired' : 'muted'}">
        ${formatGroszeWithUnit(savings.lostGrosze)}
      </td>
      <td><b>${formatGroszeWithUnit(savings.recoveredGrosze)}</b></td>
    </tr>
  `;
}

function renderMonthTable(summary: PeriodSummary, language: Language): HtmlFragment {
  const t = getTranslator(language);
  const { formatCalendarDate } = FORMATTERS[language];
  const rows = summary.monthlySavings.map((savings) => {
    const monthName = formatCalendarDate(getFirstDay(savings.month), 'monthLong');
    return renderSavingsRow(monthName, savings, language);
  });
  return html`
    <table class="months">
      <thead>
        <tr>
          <th>${t('report.columns.month')}</th>
          <th>${t('report.document.coupons')}</th>
          <th>${t('report.columns.containers')}</th>
          <th>${t('stats.co2')}</th>
          <th>${t('stats.lost')}</th>
          <th>${t('stats.recovered')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
      <tfoot>
        ${renderSavingsRow(t('report.document.total'), summary.savings, language)}
      </tfoot>
    </table>
  `;
}

export function renderSummaryPage(
  summary: PeriodSummary,
  year: number,
  rates: ContainerRates,
  language: Language,
): HtmlFragment {
  const t = getTranslator(language);
  const ratesText = t('report.document.rates', {
    deposit: FORMATTERS[language].formatGroszeWithUnit(rates.depositPerContainerGrosze),
    co2Grams: rates.co2PerContainerGrams,
  });
  return html`
    <h1>${t('report.document.title', { year })}</h1>
    ${renderTotals(summary.savings, language)}
    <small>${ratesText}</small>
    <h2>${t('stats.chart.year', { year })}</h2>
    ${renderChart(summary, language)} ${renderMonthTable(summary, language)}
  `;
}
