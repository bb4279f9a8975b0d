import { Semaphore } from 'async-mutex';
import type { Database } from '../database/connect';
import {
  countAttempt,
  takeAttemptBack,
  type Attempt,
} from '../throttle/attempts';

// Node hashes four passwords at a time. The rest wait here, where they are not yet counted.
const checks = new Semaphore(4);

/** A password counts as wrong until `check` succeeds, so guesses sent together gain nothing. */
export function throttleGuesses<Result>(
  db: Database,
  guesser: Required<Omit<Attempt, 'throttle'>>,
  check: () => Promise<Result>,
): Promise<Result> {
  const attempt: Attempt = { ...guesser, throttle: 'tooManyPasswords' };
  return checks.runExclusive(async () => {
    await countAttempt(db, attempt);
    const result = await check();
    await takeAttemptBack(db, attempt);
    return result;
  });
}
