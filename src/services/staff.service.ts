import type { Page, PageRequest } from '@installbay/domain/paging';
import type {
  RoleInput,
  StaffFilter,
  StaffInput,
} from '@installbay/domain/staff/schemas';
import type {
  RoleSummary,
  StaffDetail,
  StaffMember,
  StaffWithPassword,
} from '@installbay/domain/staff/types';
import { api, list, read, write } from './api';

interface Target {
  /** Left out for a new record. */
  id?: string;
  /** Whether it is the signed-in person, or their role. */
  isOwn: boolean;
}

/** After a change to one's own access, no screen reads again until those that were lost have closed. */
function outdatedBy({ isOwn }: Target): 'Me' | 'Data' {
  return isOwn ? 'Me' : 'Data';
}

export const staffService = api.injectEndpoints({
  endpoints: build => ({
    listStaff: list<Page<StaffMember>, StaffFilter>(build, params => ({
      url: '/staff',
      params,
    })),
    getStaffMember: read<StaffDetail, string>(build, id => ({
      url: `/staff/${id}`,
    })),
    saveStaffMember: write<StaffWithPassword, StaffInput & Target>(
      build,
      ({ id, isOwn, ...data }) =>
        id
          ? { method: 'PUT', url: `/staff/${id}`, data }
          : { method: 'POST', url: '/staff', data },
      outdatedBy,
    ),
    resetPassword: write<StaffWithPassword, string>(build, id => ({
      method: 'POST',
      url: `/staff/${id}/reset-password`,
    })),
    listRoles: list<Page<RoleSummary>, PageRequest>(build, params => ({
      url: '/roles',
      params,
    })),
    getRole: read<RoleSummary, string>(build, id => ({ url: `/roles/${id}` })),
    saveRole: write<RoleSummary, RoleInput & Target>(
      build,
      ({ id, isOwn, ...data }) =>
        id
          ? { method: 'PUT', url: `/roles/${id}`, data }
          : { method: 'POST', url: '/roles', data },
      outdatedBy,
    ),
    deleteRole: write<object, string>(build, id => ({
      method: 'DELETE',
      url: `/roles/${id}`,
    })),
  }),
}).endpoints;
