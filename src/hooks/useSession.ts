import type { Company } from '@installbay/domain/company';
import type { Permission } from '@installbay/domain/permissions';
import { createContext, useContext } from 'react';
import type { Person } from '@/store/session.slice';

/** Whether this person holds at least one of the permissions. */
export type Can = (...wanted: Permission[]) => boolean;

export interface Session extends Person {
  company: Company;
  can: Can;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('This screen needs someone to be signed in');
  }
  return session;
}
