import { startCompany } from '../../support/server';

test.each(['/customers', '/reports/jobs?format=csv'])(
  'the reply to %s tells the phone not to cache it',
  async path => {
    const { admin } = await startCompany();

    expect((await admin.get(path)).headers.get('cache-control')).toBe(
      'no-store',
    );
  },
);
