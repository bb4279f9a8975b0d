export const jobRefusals = {
  vehicleOfAnotherCustomer: '{{plate}} belongs to another customer',
  vehicleAlreadyBooked: '{{plate}} already has {{job}} scheduled',
  vehicleHasTracker: '{{plate}} already has a tracker. Book its removal first.',
  vehicleHasNoTracker: '{{plate}} has no tracker to remove',
  technicianInactive:
    '{{person}} is no longer active. Give the job to someone else.',
  notATechnician: '{{person}} cannot be given jobs. Choose a technician.',
  jobCompleted: '{{job}} was already completed by {{person}}',
  jobCancelled: '{{job}} was cancelled by {{person}}',
  jobNotCompleted: '{{job}} is not completed, so there is nothing to undo',
  vehicleHasLaterJob:
    '{{plate}} has a later job, {{job}}. Cancel or undo that one first.',
  vehicleChangedSince: 'The status of {{plate}} has changed since this job',
  unitNeeded_device: 'Scan or type the device to complete this install',
  unitNeeded_sim: 'Scan or type the SIM to complete this install',
  unitGone_device:
    'This device is no longer on record. Clear it and scan again.',
  unitGone_sim: 'This SIM is no longer on record. Clear it and scan again.',
  unitUnpicked: 'Pick a unit that is in stock, or clear this field',
  unitUnchecked: 'No connection – try again',
  expiryAlreadySet:
    '{{plate}} already renews on {{expiry, day}}. Use that date, or change its expiry first.',
};

export const jobWords = {
  jobType: { install: 'Install', removal: 'Removal' },
  jobStatus: {
    scheduled: 'Scheduled',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  partOutcome: { good: 'Good', faulty: 'Faulty', lost: 'Not recovered' },
};
