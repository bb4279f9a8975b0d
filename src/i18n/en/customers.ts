export const customers = {
  customer: 'Customer',
  searchHint: 'Name or phone number',
  emptyTitle: 'No customers yet',
  emptyMessage: 'Add the people and companies whose vehicles you fit.',
};
