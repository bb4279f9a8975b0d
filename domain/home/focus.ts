import type { Home } from './types';

type HomeFocus = 'field' | 'office' | 'stock' | 'none';

/** What a person's Home leads with. Roles can be edited, so it follows from what they may see. */
export function focusOf(home: Home): HomeFocus {
  if (home.work && !home.jobsToday) {
    return 'field';
  }
  if (home.jobsToday || home.renewals || home.receivables) {
    return 'office';
  }
  return home.stock ? 'stock' : 'none';
}
