export const customerRefusals = {
  customerDeleted: '{{customer}} has been deleted. Restore them first.',
  plateTaken: '{{plate}} is already registered to {{customer}}',
};

export const customerWords = {
  vehicleStatus: { pending: 'Pending', active: 'Active', removed: 'Removed' },
};
