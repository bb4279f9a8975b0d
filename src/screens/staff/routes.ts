import type { StaffWithPassword } from '@installbay/domain/staff/types';

export type StaffRoutes = {
  StaffList: undefined;
  StaffMember: { id: string };
  NewStaffMember: undefined;
  EditStaffMember: { id: string };
  OneTimePassword: { person: StaffWithPassword };
  RoleList: undefined;
  NewRole: undefined;
  Role: { id: string };
};
