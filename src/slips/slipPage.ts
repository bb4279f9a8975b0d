import type { Company } from '@installbay/domain/company';
import { LOGO_SVG } from '@installbay/domain/logo';
import { colors } from '@/theme';
import { html, type Html } from './html';

export interface Slip {
  /** Job slip */
  title: string;
  /** JOB-0412 */
  reference: string;
  body: Html;
}

const styles = html`<style>
  @page {
    margin: 10mm;
  }
  body {
    max-width: 170mm;
    margin: 0 auto;
    font: 11pt/1.45 sans-serif;
    color: ${colors.brand};
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4mm;
    padding-bottom: 4mm;
    border-bottom: 1mm solid ${colors.accent};
  }
  header svg {
    width: 14mm;
    height: 14mm;
  }
  h1 {
    flex: 1;
    min-width: 35mm;
    margin: 0;
    font-size: 16pt;
  }
  h2 {
    margin: 7mm 0 1mm;
    font-size: 9pt;
    letter-spacing: 0.08em;
    text-transform: uppercase;
    color: ${colors.accentText};
  }
  header h2 {
    margin: 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 2mm 0;
    border-bottom: 0.2mm solid ${colors.line};
    text-align: left;
    vertical-align: top;
  }
  th {
    padding-right: 4mm;
    font-weight: normal;
    color: ${colors.muted};
  }
  .facts th {
    width: 38%;
  }
  .facts td {
    font-weight: bold;
    white-space: pre-line;
  }
  .end {
    padding-right: 0;
    padding-left: 4mm;
    text-align: right;
    white-space: nowrap;
  }
  .large {
    font-size: 14pt;
    font-weight: bold;
  }
  .signatures {
    display: flex;
    gap: 10mm;
    margin-top: 22mm;
    break-inside: avoid;
  }
  .signatures div {
    flex: 1;
    padding-top: 1mm;
    border-top: 0.3mm solid;
    color: ${colors.muted};
  }
</style>`;

/** A headed table of labels and values. A row with no value is left out. */
export function facts(
  heading: string,
  rows: [label: string, value: string | null][],
): Html {
  const filled = rows.filter(([, value]) => value);
  return html`<h2>${heading}</h2>
    <table class="facts">
      ${filled.map(
        ([label, value]) =>
          html`<tr>
            <th>${label}</th>
            <td>${value}</td>
          </tr>`,
      )}
    </table>`;
}

export function slipPage(
  slip: Slip,
  company: Company,
  language: string,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${slip.title} ${slip.reference}</title>
        ${styles}
      </head>
      <body>
        <header>
          ${{ markup: LOGO_SVG }}
          <h1>${company.name}</h1>
          <div class="end">
            <h2>${slip.title}</h2>
            <div class="large">${slip.reference}</div>
          </div>
        </header>
        ${slip.body}
      </body>
    </html>`.markup;
}
