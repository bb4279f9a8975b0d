import { MEDIA_TYPES, reportFileName } from '@installbay/domain/reports/files';
import { whyNotRange } from '@installbay/domain/reports/ranges';
import { reportRequestSchema } from '@installbay/domain/reports/schemas';
import { invalid } from '../http/errors';
import { FileReply, noInput, route, type Route } from '../http/route';
import type { Report, ReportRow } from './definition';
import { commissions } from './definitions/commissions';
import { jobs } from './definitions/jobs';
import { receivables } from './definitions/receivables';
import { renewals } from './definitions/renewals';
import { stock } from './definitions/stock';
import { invoicePdf } from './invoicePdf';
import { reportCsv } from './reportCsv';
import { reportPdf } from './reportPdf';
import { summarize } from './summarize';

function reportRoute<Row extends ReportRow>(report: Report<Row>): Route {
  return route({
    method: 'GET',
    path: `/reports/${report.name}`,
    allow: ['reports.view'],
    input: reportRequestSchema,
    async handle(context, { input: { format, ...range } }) {
      const reason = whyNotRange(range);
      if (reason) {
        throw invalid('to', reason);
      }
      if (!format) {
        return summarize(context, report, range);
      }
      const name = reportFileName(report.name, range, format, context.today);
      if (format === 'csv') {
        const csv = reportCsv(context, report, range);
        return new FileReply(name, `${MEDIA_TYPES.csv}; charset=utf-8`, csv);
      }
      const pdf = await reportPdf(context, report, range);
      return new FileReply(name, MEDIA_TYPES.pdf, pdf);
    },
  });
}

export const reportRoutes: Route[] = [
  reportRoute(renewals),
  reportRoute(receivables),
  reportRoute(stock),
  reportRoute(jobs),
  reportRoute(commissions),
  route({
    method: 'GET',
    path: '/invoices/:id/pdf',
    allow: ['billing.view'],
    input: noInput,
    handle: (context, { id }) => invoicePdf(context, id),
  }),
];
