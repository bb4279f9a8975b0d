export const vehicles = {
  vehicle: 'Vehicle',
  searchHint: 'Plate',
  emptyTitle: 'No vehicles yet',
  emptyMessage: 'Add a vehicle to book its install.',
  add: 'Add vehicle',
  edit: 'Edit vehicle',
  wasSaved: '{{plate}} saved',
  form: {
    newTitle: 'New vehicle',
    plate: 'Number plate',
    make: 'Make',
    model: 'Model',
    fee: 'Yearly renewal fee',
    expiry: 'Current expiry (optional)',
    expiryHint:
      'Only for a vehicle that already has a tracker. Otherwise its install sets the date.',
    expiryElsewhere: 'To change the expiry, open the vehicle’s renewal.',
    save: 'Save vehicle',
  },
  page: {
    renewalHint: 'Payments and follow-ups',
    tracker: 'Tracker',
    trackerFitted: 'A tracker is fitted',
    noTracker: 'No tracker fitted',
    trackerUnrecorded: 'The tracker is not on record',
    trackerUnrecordedHint:
      'To record it, book an install and complete it as already fitted.',
    history: 'History',
    book_install: 'Book install',
    book_removal: 'Book removal',
    openJob: 'Open {{job}}',
    jobScheduled: '{{job}} is scheduled for this vehicle',
    ownerDeleted: 'Deleted customer',
  },
  moving: {
    action: 'Move to another customer',
    hint: 'When the vehicle has been sold',
    title: 'Move {{plate}} to another customer',
    message:
      'Its tracker and its renewal date go with it. Past jobs and payments stay with {{customer}}.',
    confirm: 'Move vehicle',
    done: '{{plate}} moved to {{customer}}',
  },
  removing: {
    action: 'Mark removed',
    hint: 'When its tracker is no longer in use',
    title: 'Mark {{plate}} removed?',
    message:
      'It will leave the renewals queue. Only an install makes it active again.',
    done: '{{plate}} marked removed',
  },
  deleting: {
    action: 'Delete vehicle',
    title: 'Delete {{plate}}?',
    message: 'It has no history, so it will be deleted for good.',
    done: '{{plate}} deleted',
  },
};
