import {
  daysBetween,
  dayOf,
  type Day,
  type Instant,
} from '@installbay/domain/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/wording';
import { useStoreState, useWholeStore } from '@/store/hooks';
import { selectToday, serverNow } from '@/store/serverNow';
import { useSession } from './useSession';

/** Dates on the company's calendar and the server's clock, never the phone's. */
interface Dates {
  today: Day;
  now(): Instant;
  dayOf(instant: Instant): Day;
  /** Today, Yesterday, Tomorrow, 4 Jan, or 28 Dec 2026 in another year. */
  nameDay(day: Day): string;
  /** Today, 10:30 */
  nameMoment(instant: Instant): string;
  /** 10:30 if it is today, and otherwise 6 Jan. */
  timeOrDay(instant: Instant): string;
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useWholeStore();
  const { timeZone } = useSession().company;
  const today = useStoreState(selectToday);

  function nameDay(day: Day): string {
    switch (daysBetween(today, day)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return day.slice(0, 4) === today.slice(0, 4)
          ? format.shortDay(day)
          : format.day(day);
    }
  }

  return {
    today,
    now: () => serverNow(store.getState().session).toISOString(),
    dayOf: instant => dayOf(instant, timeZone),
    nameDay,
    timeOrDay(instant) {
      const day = dayOf(instant, timeZone);
      return day === today ? format.time(instant) : format.shortDay(day);
    },
    nameMoment: instant =>
      `${nameDay(dayOf(instant, timeZone))}, ${format.time(instant)}`,
  };
}
