export type CustomerRoutes = {
  CustomerList: undefined;
  Customer: { id: string };
  NewCustomer: undefined;
  EditCustomer: { id: string };
};
