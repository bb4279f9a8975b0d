import type { ReportName } from '@installbay/domain/reports/types';

export type ReportRoutes = {
  ReportList: undefined;
  Report: { name: ReportName };
};
