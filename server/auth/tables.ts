import type { Instant } from '@installbay/domain/days';

export interface AuthTables {
  sessions: { tokenHash: string; staffId: string; expiresAt: Instant };
  idempotencyKeys: {
    staffId: string;
    key: string;
    requestHash: string;
    reply: string | null;
    createdAt: Instant;
  };
}
