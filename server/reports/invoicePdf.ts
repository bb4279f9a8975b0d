import { lineAmount, totalsOf } from '@installbay/domain/billing/totals';
import type { InvoiceDetail } from '@installbay/domain/billing/types';
import { dayOf } from '@installbay/domain/days';
import { MEDIA_TYPES } from '@installbay/domain/reports/files';
import { getInvoice } from '../billing/invoiceQueries';
import type { Context } from '../context';
import { FileReply } from '../http/route';
import { forPrint } from '../pdf/fonts';
import type { Table } from '../pdf/paper';
import { streamPdf } from './streamPdf';

const TEXT_SIZE = 10;

/** The invoice as its customer receives it. */
export async function invoicePdf(
  requested: Context,
  id: string,
): Promise<FileReply> {
  const context = forPrint(requested);
  const invoice = await getInvoice(context, id);
  const pdf = streamPdf(context, {
    layout: 'portrait',
    title: context.wording.t(
      invoice.status === 'void' ? 'invoicePdf.voidTitle' : 'invoicePdf.title',
    ),
    subtitle: invoice.number,
    hasAmounts: true,
    tables: [customerTable, dateTable, lineTable, totalTable].map(build => ({
      ...build(context, invoice),
      textSize: TEXT_SIZE,
    })),
  });
  return new FileReply(`${invoice.number}.pdf`, MEDIA_TYPES.pdf, pdf);
}

function customerTable({ wording }: Context, invoice: InvoiceDetail): Table {
  const { customerAddress, customerPhone, customerEmail } = invoice;
  const contacts = [customerAddress?.split('\n'), customerPhone, customerEmail];
  return {
    isUnruled: true,
    columns: [{ heading: wording.t('invoicePdf.billTo'), width: 1 }],
    rows: [
      { look: 'strong', cells: [invoice.customerName] },
      ...contacts.flat().flatMap(line => (line ? { cells: [line] } : [])),
    ],
  };
}

function dateTable(
  { company, wording: { t, format } }: Context,
  invoice: InvoiceDetail,
): Table {
  const cells = [
    format.day(dayOf(invoice.createdAt, company.timeZone)),
    format.day(invoice.dueDate),
    t(`invoiceStatus.${invoice.status}`),
  ];
  return {
    isUnruled: true,
    columns: [
      { heading: t('invoicePdf.issued'), width: 1 },
      { heading: t('invoicePdf.due'), width: 1 },
      { heading: t('reportColumn.status'), width: 1 },
    ],
    rows: [{ cells }],
  };
}

function lineTable({ wording }: Context, { lines }: InvoiceDetail): Table {
  const { t, format } = wording;
  return {
    columns: [
      { heading: t('invoicePdf.description'), width: 8 },
      { heading: t('invoicePdf.quantity'), width: 2, isNumber: true },
      { heading: t('invoicePdf.unitPrice'), width: 3, isNumber: true },
      { heading: t('reportColumn.amount'), width: 3, isNumber: true },
    ],
    rows: lines.map(line => ({
      cells: [
        line.description,
        format.number(line.qty),
        format.amount(line.unitPrice),
        format.amount(lineAmount(line)),
      ],
    })),
  };
}

function totalTable(
  { company: { currency }, wording: { t, format } }: Context,
  invoice: InvoiceDetail,
): Table {
  const { subtotal, tax, total } = totalsOf(invoice);
  const taxLabel = t('invoicePdf.tax', { percent: invoice.taxPct });
  const balanceLabel = t('invoicePdf.balance', { currency });
  return {
    span: { from: 0.5, to: 1 },
    columns: [{ width: 3 }, { width: 2, isNumber: true }],
    rows: [
      { cells: [t('invoicePdf.subtotal'), format.amount(subtotal)] },
      { cells: [taxLabel, format.amount(tax)] },
      { look: 'strong', cells: [t('report.total'), format.amount(total)] },
      { cells: [t('reportColumn.paid'), format.amount(invoice.paid)] },
      { look: 'total', cells: [balanceLabel, format.amount(invoice.balance)] },
    ],
  };
}
