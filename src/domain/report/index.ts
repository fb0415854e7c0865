import { getTranslator } from '../../i18n';
import { formatDate } from '../../i18n/dateFormat';
import { listFigures } from '../../i18n/summaryFormat';
import { computeChartAxis } from '../hourChart';
import { getLocalDate } from '../localTime';
import { renderReportChart } from './chart';
import { renderEventTable } from './eventTable';
import { REPORT_CSS } from './styles';
import type { Report } from './types';

/** The noise record as a printable HTML document. Only the event table holds user text. */
export function renderReportHtml(report: Report): string {
  const { summary, timeZone, language } = report;
  const t = getTranslator(language);
  const createdDate = formatDate(
    getLocalDate(report.createdAt, timeZone),
    'longWithYear',
    language,
  );
  const figures = listFigures(summary, report.period, language).map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${t('reportDocument.title')}</title>
  <style>${REPORT_CSS}</style>
</head>
<body>
  <header>
    <h1>${t('reportDocument.title')}</h1>
    <span>${t('reportDocument.createdOn', { date: createdDate })}</span>
  </header>
  <dl>${figures.join('')}</dl>
  <h2>${t(`summary.chartTitle.${computeChartAxis(summary.hourMs).unit}`)}</h2>
  ${renderReportChart(summary.hourMs)}
  <p class="legend">${t('reportDocument.chartLegend')}</p>
  <h2>${t('reportDocument.eventsHeading')}</h2>
  ${renderEventTable(report)}
  <footer>${t('reportDocument.closing')}</footer>
</body>
</html>`;
}
