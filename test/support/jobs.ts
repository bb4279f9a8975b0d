import type { TestPerson } from './company';
import type { startCompany } from './server';

type ServerCompany = Awaited<ReturnType<typeof startCompany>>;

export const BOTH_GOOD = { deviceOutcome: 'good', simOutcome: 'good' };

/** Sends a write, and also tells whether any row in the database changed. */
export async function attempt(
  company: ServerCompany,
  person: TestPerson,
  path: string,
  body: object,
) {
  const before = JSON.stringify(await company.everyRow());
  const { status, body: reply } = await person.post(path, body);
  return {
    status,
    ...reply,
    changedRows: JSON.stringify(await company.everyRow()) !== before,
  };
}

export function refusal(status: number, message: string) {
  return {
    status,
    message: expect.stringContaining(message),
    changedRows: false,
  };
}

export function changeStatus(
  { admin }: { admin: TestPerson },
  unit,
  status: string,
) {
  return admin.save(`/${unit.kind}s/${unit.id}/status`, {
    status,
    note: 'Checked in the store',
  });
}
