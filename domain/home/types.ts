import type { WorkDay } from '../jobs/types';

/** Each part is present only for someone who may see it. */
export interface Home {
  work?: WorkDay;
}
