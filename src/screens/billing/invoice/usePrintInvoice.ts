import { lineAmount, totalsOf } from '@installbay/domain/billing/totals';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import type { Format } from '@installbay/domain/format';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/hooks/useDates';
import { usePrint } from '@/hooks/usePrint';
import { useFormat } from '@/i18n/wording';
import { html, type Html } from '@/slips/html';
import { facts, figure, stamp } from '@/slips/slipPage';

export function usePrintInvoice(invoice: InvoiceDetail): () => void {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf } = useDates();
  const print = usePrint();
  const status = t(`invoiceStatus.${invoice.status}`);
  return () =>
    print({
      title: t('billing.invoice.title'),
      reference: invoice.number,
      body: html`
        ${invoice.status === 'void' && stamp(status)}
        <div class="columns">
          <div>
            ${facts(t('billing.slip.billedTo'), [
              [t('billing.slip.customer'), invoice.customerName],
              [t('billing.slip.phone'), invoice.customerPhone],
              [t('billing.slip.email'), invoice.customerEmail],
              [t('billing.slip.address'), invoice.customerAddress],
            ])}
          </div>
          <div>
            ${facts(t('billing.invoice.title'), [
              [t('billing.date'), format.day(dayOf(invoice.createdAt))],
              [t('billing.dueDate'), format.day(invoice.dueDate)],
              [t('billing.slip.status'), status],
            ])}
          </div>
        </div>
        ${linesTable(invoice, t, format)} ${totalsTable(invoice, t, format)}
        ${figure(t('billing.balance'), format.money(invoice.balance))}
      `,
    });
}

/** Two columns, so that it fits a till roll as well as a page. */
function linesTable(
  invoice: InvoiceDetail,
  t: TFunction,
  format: Format,
): Html {
  const rows = invoice.lines.map(
    line =>
      html`<tr>
        <td>
          <b>${line.description}</b>
          <div class="muted">
            ${format.number(line.qty)} × ${format.money(line.unitPrice)}
          </div>
        </td>
        <td class="end">${format.money(lineAmount(line))}</td>
      </tr>`,
  );
  return html`<h2>${t('billing.items')}</h2>
    <table>
      ${rows}
    </table>`;
}

function totalsTable(
  invoice: InvoiceDetail,
  t: TFunction,
  format: Format,
): Html {
  const { subtotal, tax, total } = totalsOf(invoice);
  const rows = [
    { label: t('billing.subtotal'), amount: subtotal },
    { label: t('billing.taxAt', { rate: invoice.taxPct }), amount: tax },
    { label: t('billing.total'), amount: total },
    { label: t('billing.slip.paid'), amount: invoice.paid },
  ].map(
    ({ label, amount }) =>
      html`<tr>
        <th>${label}</th>
        <td class="end">${format.money(amount)}</td>
      </tr>`,
  );
  return html`<table class="totals">
    ${rows}
  </table>`;
}
