import type { Can } from '@/hooks/useSession';
import { billingArea } from '@/screens/billing/area';
import { commissionArea } from '@/screens/commissions/area';
import { customerArea } from '@/screens/customers/area';
import { homeArea } from '@/screens/home/area';
import { jobArea } from '@/screens/jobs/area';
import { renewalArea } from '@/screens/renewals/area';
import { reportArea } from '@/screens/reports/area';
import { settingsArea } from '@/screens/settings/area';
import { staffArea } from '@/screens/staff/area';
import { stockArea } from '@/screens/stock/area';
import { vehicleArea } from '@/screens/vehicles/area';
import type { Area, MenuEntry } from './area';

const TABS_BETWEEN_HOME_AND_MORE = 3;

/** In the order of the tabs and the menu. */
export const AREAS: Area[] = [
  homeArea,
  jobArea,
  renewalArea,
  stockArea,
  customerArea,
  vehicleArea,
  billingArea,
  commissionArea,
  reportArea,
  staffArea,
  settingsArea,
];

/** Shares what this person may open between the tab bar and More. */
export function placesFor(can: Can): { tabs: MenuEntry[]; menu: MenuEntry[] } {
  const allowed = AREAS.flatMap(area => area.menu).filter(entry =>
    entry.isAllowed(can),
  );
  const tabs = allowed
    .filter(entry => entry.tab)
    .slice(0, TABS_BETWEEN_HOME_AND_MORE);
  return { tabs, menu: allowed.filter(entry => !tabs.includes(entry)) };
}
