import argon2 from 'argon2';
import { randomInt } from 'node:crypto';

// OWASP's setting for argon2id. The library's default takes 64 MB for each sign-in under way.
const HASH_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Without the letters and digits that look alike, as it is read out or copied by hand.
const READABLE_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, HASH_COST);
}

/** With no hash it still does the work, so that an unknown email takes as long as a known one. */
export async function isPassword(
  password: string,
  hash: string | undefined,
): Promise<boolean> {
  if (hash === undefined) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(hash, password);
}

export function makeOneTimePassword(): string {
  return 'xxxx-xxxx-xxxx'.replace(/x/g, () =>
    READABLE_CHARACTERS.charAt(randomInt(READABLE_CHARACTERS.length)),
  );
}
