import { dayOf } from '@installbay/domain/days';
import type { DayRange } from '@installbay/domain/reports/ranges';
import type {
  ReportEntry,
  ReportSummary,
} from '@installbay/domain/reports/types';
import type { Context } from '../context';
import { endOfDay } from '../database/dayBounds';
import type { Report, ReportRow } from './definition';
import { inSnapshot, selectRows } from './rows';
import { readTotals } from './totals';

const ROWS_ON_SCREEN = 5;

export function summarize<Row extends ReportRow>(
  context: Context,
  report: Report<Row>,
  range: DayRange,
): Promise<ReportSummary> {
  const { timeZone } = context.company;
  const midnight = endOfDay(context.today, timeZone);

  function toEntry(row: Row): ReportEntry {
    return {
      id: String(row.id),
      category: row.category,
      day: dayOf(row.at, timeZone),
      amount: row.amount,
      ...report.describe(row),
    };
  }

  return inSnapshot(context, async snapshot => {
    const { columnTotals, ...totals } = await readTotals(
      snapshot,
      report,
      range,
    );
    const latest = await selectRows(snapshot, report, range, 'desc')
      .where('at', '<', midnight)
      .limit(ROWS_ON_SCREEN)
      .execute();
    const upcoming = await selectRows(snapshot, report, range)
      .where('at', '>=', midnight)
      .limit(ROWS_ON_SCREEN)
      .execute();
    return {
      ...totals,
      latest: latest.map(toEntry),
      upcoming: upcoming.map(toEntry),
    };
  });
}
