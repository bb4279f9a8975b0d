export type StaffRoutes = {
  StaffList: undefined;
};
