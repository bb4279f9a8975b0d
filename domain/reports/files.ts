import type { Day } from '../days';
import type { DayRange } from './ranges';
import type { ReportName } from './types';

export const FILE_FORMATS = ['pdf', 'csv'] as const;

export type FileFormat = (typeof FILE_FORMATS)[number];

export const MEDIA_TYPES: Record<FileFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
};

/** `jobs_2027-01-01_2027-01-31.pdf`. A report with no last day is named after today. */
export function reportFileName(
  name: ReportName,
  { from, to }: DayRange,
  format: FileFormat,
  today: Day,
): string {
  return `${[name, from, to ?? today].filter(Boolean).join('_')}.${format}`;
}
