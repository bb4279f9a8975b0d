export const renewals = {
  title: 'Renewals',
  renewal: 'Renewal',
  menuHint: 'Due and overdue, with follow-ups',
  searchHint: 'Customer or plate',
  state: { due: 'Due', overdue: 'Overdue' },
  total: {
    due: '{{fees, money}} due in 30 days',
    overdue: '{{fees, money}} overdue',
  },
  empty: {
    due: 'Nothing is due',
    overdue: 'Nothing is overdue',
  },
  emptyMessage: {
    due: 'A vehicle shows here from 30 days before its expiry.',
    overdue: 'A vehicle shows here once its expiry has passed.',
  },

  daysLate_one: '{{count, number}} day late',
  daysLate_other: '{{count, number}} days late',
  expiresToday: 'Expires today',
  daysLeft_one: '{{count, number}} day left',
  daysLeft_other: '{{count, number}} days left',
  upToDate: 'Up to date',
  expires: 'Expires',
  expired: 'Expired',
  fee: 'Yearly fee',
  noFee: 'No fee',
  notSet: 'Not set',
  recordPayment: 'Record payment',
  openVehicle: 'Tracker, SIM and history',

  obstacle: {
    pending: {
      title: 'No tracker has been fitted yet',
      detail: 'Completing an install starts the first year.',
    },
    removed: {
      title: 'The tracker has been removed',
      detail: 'There is nothing to renew until another is fitted.',
    },
    customerDeleted: {
      title: 'This customer has been deleted',
      detail: 'Restoring them brings their vehicles back into Renewals.',
    },
    noFee: {
      title: 'This vehicle has no fee',
      detail: 'It needs one before it can take a renewal payment.',
    },
  },
  openCustomer: 'Open customer',
  setFee: 'Set the fee',

  partPayments: 'Part payments',
  paidSoFar: '{{paid, money}} paid',
  leftToPay: '{{left, money}} left',
  feeCovered: 'Part payments have covered the fee',
  feeCoveredDetail:
    'They add up to {{paid, money}}. Change the expiry to give the year.',
  paidInParts: 'Paid in instalments',
  giveYear: 'Renew to {{expiry, day}}',

  followUps: 'Follow-ups',
  addFollowUp: 'Add follow-up',
  saveFollowUp: 'Save follow-up',
  followUpSaved: 'Follow-up saved',
  noFollowUp: 'No follow-up yet',
  noFollowUpMessage:
    'Note each call, so that whoever calls next knows what was said.',
  thisCallTitle: 'This call',
  nextCallTitle: 'Next call',
  outcome: 'Outcome',
  note: 'Note',
  nextDate: 'Next date',
  nextDateHint: 'Optional. From that day, this renewal stands out in the list.',
  inDays_one: 'In {{count}} day',
  inDays_other: 'In {{count}} days',
  callToday: 'Call again today',
  callOn: 'Call again on {{day}}',
  callMissed: 'Call was due on {{day}}',
  nextCall: 'Next call: {{day}}',

  changeExpiry: 'Change expiry',
  changeExpiryHint: 'For instalments and mistakes',
  changeExpiryMessage:
    'This records no payment. The change and its reason show in the vehicle’s history.',
  presentExpiry: 'Present expiry',
  newExpiry: 'New expiry',
  becomesActive: 'This makes the vehicle active',
  becomesActiveDetail: 'Do it only if it already has a tracker.',
  expiryChanged: '{{plate}} now expires on {{expiry, day}}',
};
