import { sql, type RawBuilder, type StringReference } from 'kysely';
import type { Tables } from '../database/tables';

/** The name of the person in a column that may be empty, such as who cancelled a job. */
export function staffName(
  staffId: StringReference<Tables, keyof Tables>,
): RawBuilder<string | null> {
  return sql`(select person.name from staff person where person.id = ${sql.ref(staffId)})`;
}
