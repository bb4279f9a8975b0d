import type { Choice } from '@/components';

export type CommissionRoutes = {
  /** One's own, unless a person is named. */
  Commission: { person?: Choice } | undefined;
};
