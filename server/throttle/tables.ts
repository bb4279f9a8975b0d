import type { Instant } from '@installbay/domain/days';

export interface ThrottleTables {
  attempts: { keyHash: string; count: number; expiresAt: Instant };
}
