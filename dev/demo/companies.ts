import { andes } from './andes';
import { savanna } from './savanna';
import type { DemoCompany } from './types';

const empty: DemoCompany = {
  settings: {
    code: 'FRESH',
    name: 'Fresh Start Tracking',
    currency: 'USD',
    locale: 'en-US',
    timeZone: 'America/Chicago',
  },
  staff: [{ role: 'admin', name: 'Jordan Lee', email: 'admin@fresh.test' }],
};

export const DEV_COMPANIES: DemoCompany[] = [savanna, empty, andes];
