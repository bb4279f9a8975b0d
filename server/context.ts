import type { Company } from '@installbay/domain/company';
import { dayOf, type Day, type Instant } from '@installbay/domain/days';
import type { Role, Staff } from '@installbay/domain/staff/types';
import type { Wording } from '@installbay/domain/wording';
import type { Database } from './database/connect';

/** One company's database and settings. */
export interface Books {
  db: Database;
  company: Company;
  wording: Wording;
}

export interface Person {
  staff: Staff;
  role: Role;
}

/** What every action and query is given. In a write, `db` is the transaction. */
export interface Context extends Books, Person {
  now: Instant;
  today: Day;
}

export function contextFor(books: Books, person: Person, now: Date): Context {
  return {
    ...books,
    ...person,
    now: now.toISOString(),
    today: dayOf(now, books.company.timeZone),
  };
}

export function inTransaction<Result>(
  context: Context,
  action: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(db => action({ ...context, db }));
}
