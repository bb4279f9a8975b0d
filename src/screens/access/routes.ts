export type AccessRoutes = {
  CompanyCode: undefined;
  SignIn: undefined;
};
