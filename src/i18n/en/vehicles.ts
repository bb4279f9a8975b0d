export const vehicles = {
  vehicle: 'Vehicle',
  searchHint: 'Plate',
  emptyTitle: 'No vehicles yet',
  emptyMessage: 'Add a vehicle to book its install.',
};
