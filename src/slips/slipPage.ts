import type { Company } from '@installbay/domain/company';
import { LOGO_SVG } from '@installbay/domain/logo';
import { html, type Html } from './html';
import { slipStyles } from './slipStyles';

export interface Slip {
  /** Job slip */
  title: string;
  /** JOB-0412 */
  reference: string;
  body: Html;
}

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

/** The one amount that a slip is about. */
export function figure(label: string, value: string): Html {
  return html`<div class="figure large">
    <span>${label}</span><span>${value}</span>
  </div>`;
}

/** Marks a slip that no longer counts, such as a void invoice. */
export function stamp(word: string): Html {
  return html`<div class="figure large stamp">${word}</div>`;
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
        ${slipStyles}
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
