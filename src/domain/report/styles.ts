import { PAGE_MARGINS_MM } from './page';

const { top, right, bottom, left } = PAGE_MARGINS_MM;

/** Black, grey and rules only, so that the report stays legible on a monochrome printer. */
export const REPORT_CSS = `
  @page {
    size: A4 portrait;
    margin: ${top}mm ${right}mm ${bottom}mm ${left}mm;
    @bottom-center { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
  }
  html { font: 9pt/1.5 "Helvetica Neue", Roboto, Arial, sans-serif; color: #000; }
  :lang(ja) { font-family: "Hiragino Sans", "Noto Sans CJK JP", sans-serif; }
  body { margin: 0; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: 100%; }
  header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 1.5pt solid; }
  h1 { margin: 0 0 1mm; font-size: 18pt; }
  h2 { margin: 6mm 0 2mm; font-size: 11pt; break-after: avoid; }
  dl { margin: 2mm 0 0; font-size: 10pt; }
  dl div { display: flex; padding: 1.2mm 0; border-bottom: 0.5pt solid #999; }
  dt { width: 45%; }
  dd { margin: 0; font-weight: bold; }
  svg { display: block; width: 100%; font-size: 11px; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  th, td { padding: 0; text-align: left; }
  tr, .event, footer { break-inside: avoid; page-break-inside: avoid; }
  .event { padding: 1mm 0; border-bottom: 0.5pt solid #999; }
  th .event { border-top: 1pt solid #000; border-bottom: 1pt solid #000; }
  .cells { display: grid; grid-template-columns: 7% 19% 10% 14% 16% 15% 7% 12%; white-space: nowrap; }
  .cells :nth-child(1), .cells :nth-child(5) { padding-right: 3mm; text-align: right; }
  .cells :nth-child(7) { padding-right: 2mm; text-align: center; }
  .note { margin: 0.5mm 0 0 7%; font-size: 8.5pt; white-space: pre-wrap; overflow-wrap: anywhere; }
  .legend { margin: 1.5mm 0; font-size: 8pt; break-after: avoid; }
  footer { margin-top: 5mm; }
`;
