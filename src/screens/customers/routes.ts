export type CustomerRoutes = {
  CustomerList: undefined;
  Customer: { id: string };
};
