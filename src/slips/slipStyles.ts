import { colors } from '@/theme';
import { html } from './html';

export const slipStyles = html`<style>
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
  header .end {
    margin-left: auto;
  }
  .columns {
    display: flex;
    flex-wrap: wrap;
    gap: 0 10mm;
  }
  .columns div {
    flex: 1 1 70mm;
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
  .muted {
    color: ${colors.muted};
  }
  .totals {
    max-width: 90mm;
    margin-left: auto;
    break-inside: avoid;
  }
  .figure {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 4mm;
    margin-top: 6mm;
    padding: 4mm;
    border: 0.4mm solid;
    border-radius: 3mm;
    break-inside: avoid;
  }
  .stamp {
    justify-content: center;
    letter-spacing: 0.2em;
    text-transform: uppercase;
    color: ${colors.danger};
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
