export const customerRefusals = {
  customerDeleted: '{{customer}} has been deleted. Restore them first.',
  plateTaken: '{{plate}} is already registered to {{customer}}',
  plateTakenByDeleted:
    '{{plate}} is registered to {{customer}}, a deleted customer. Open them under Deleted to restore them or move the vehicle.',
  vehicleMoveBlocked:
    '{{plate}} has {{job}} scheduled. Complete or cancel it before moving the vehicle.',
  vehicleHasHistory: '{{plate}} has a history, so it cannot be deleted',
  trackerOnRecord:
    '{{plate}} has a tracker on record. Book its removal instead.',
};

export const customerWords = {
  vehicleStatus: { pending: 'Pending', active: 'Active', removed: 'Removed' },
};
