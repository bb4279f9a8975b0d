export const PAGE = { q: 'a', limit: '1', cursor: '' };
export const REASON = { reason: 'Entered by mistake' };

let lastNumber = 100_000;

/** Six digits that no other example has. */
export function unique() {
  lastNumber += 1;
  return lastNumber;
}

/** An example that needs no record. */
export function only(input = {}) {
  return () => ({ input });
}

/** An example aimed at a record that is made for it. */
export function on(makeRecord, input = {}) {
  return async company => ({ id: (await makeRecord(company)).id, input });
}
