import { addDays, type Day, type Instant } from '@installbay/domain/days';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';

dayjs.extend(timezone);

export function startOfDay(day: Day, timeZone: string): Instant {
  return dayjs.tz(day, timeZone).toISOString();
}

/** The first moment after a day: compare with `<`. */
export function endOfDay(day: Day, timeZone: string): Instant {
  return startOfDay(addDays(day, 1), timeZone);
}
