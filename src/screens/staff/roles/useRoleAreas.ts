import {
  can,
  PERMISSION_AREAS,
  permissionsIn,
} from '@installbay/domain/permissions';
import type { Role } from '@installbay/domain/staff/types';
import { useTranslation } from 'react-i18next';

/** Sums a role up by the areas that it opens: Jobs, Stock, Customers. */
export function useRoleAreas(): (role: Pick<Role, 'permissions'>) => string[] {
  const { t } = useTranslation();
  return role =>
    PERMISSION_AREAS.filter(area => can(role, ...permissionsIn(area))).map(
      area => t(`staff.areas.${area}`),
    );
}
