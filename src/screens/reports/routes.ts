export type ReportRoutes = {
  ReportList: undefined;
};
