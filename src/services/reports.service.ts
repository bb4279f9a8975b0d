import type { Day } from '@installbay/domain/days';
import {
  MEDIA_TYPES,
  reportFileName,
  type FileFormat,
} from '@installbay/domain/reports/files';
import type { DayRange } from '@installbay/domain/reports/ranges';
import type {
  ReportName,
  ReportSummary,
} from '@installbay/domain/reports/types';
import axios from 'axios';
import { api, read } from './api';
import type { FileRequest } from './downloadFile';

export const reportsService = api.injectEndpoints({
  endpoints: build => ({
    getReport: read<ReportSummary, DayRange & { name: ReportName }>(
      build,
      ({ name, ...params }) => ({ url: `/reports/${name}`, params }),
    ),
  }),
}).endpoints;

/** For `useDownload`. */
export function reportFile(
  name: ReportName,
  range: DayRange,
  format: FileFormat,
  today: Day,
): FileRequest {
  const params = { ...range, format };
  return {
    path: axios.getUri({ url: `/reports/${name}`, params }),
    name: reportFileName(name, range, format, today),
    type: MEDIA_TYPES[format],
  };
}
