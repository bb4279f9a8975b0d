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

export const staffService = api.injectEndpoints({
  endpoints: build => ({
    listStaff: list<Page<StaffMember>, StaffFilter>(build, params => ({
      url: '/staff',
      params,
    })),
    getStaffMember: read<StaffDetail, string>(build, id => ({
      url: `/staff/${id}`,
    })),
    saveStaffMember: write<StaffWithPassword, StaffInput & { id?: string }>(
      build,
      ({ id, ...data }) =>
        id
          ? { method: 'PUT', url: `/staff/${id}`, data }
          : { method: 'POST', url: '/staff', data },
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
    saveRole: write<RoleSummary, RoleInput & { id?: string }>(
      build,
      ({ id, ...data }) =>
        id
          ? { method: 'PUT', url: `/roles/${id}`, data }
          : { method: 'POST', url: '/roles', data },
    ),
    deleteRole: write<object, string>(build, id => ({
      method: 'DELETE',
      url: `/roles/${id}`,
    })),
  }),
}).endpoints;
