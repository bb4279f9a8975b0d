export const billingRefusals = {
  notAQuantity: 'Enter a whole number, 1 or more',
  tooManyLines: 'An invoice can have at most {{limit, number}} lines',
  totalNotAboveZero: 'An invoice must total more than zero',
  totalBelowPaid:
    'The total cannot be less than the {{paid, money}} already paid',
  invoiceVoid: '{{invoice}} is void',
  invoicePaid:
    '{{invoice}} is already paid. Its balance is {{balance, money}}.',
  invoiceHasPayments:
    '{{invoice}} has {{paid, money}} paid on it. Reverse that first.',
  onlyAdminEditsPaid:
    '{{invoice}} has a payment on it, so only an admin can edit it',
  invoiceKeepsCustomer:
    '{{customer}} has made a payment on {{invoice}}, so it stays theirs',
  moreThanBalance:
    'This is more than the {{balance, money}} still owed on {{invoice}}',
  paymentNeedsPurpose: 'Choose the invoice or the renewal that this pays',
  paymentForOtherCustomer:
    '{{record}} belongs to another customer, {{customer}}',
  paymentNeedsActiveVehicle: '{{plate}} is not active, so it cannot be renewed',
  paymentNeedsFee:
    '{{plate}} has no renewal fee. Set one on the vehicle first.',
  paidInFuture: 'A payment cannot be dated later than today',
  paymentReversed: '{{name}} has already reversed this payment',
  laterRenewalPayment:
    'Payment {{receipt}} of {{day, day}} has since renewed {{plate}} to {{expiry, day}}. Reverse that one first.',
  laterExpiryChange:
    '{{name}} changed the expiry of {{plate}} to {{expiry, day}} on {{day, day}}. Change it back first.',
};

export const billingWords = {
  invoiceStatus: {
    open: 'Open',
    partial: 'Partial',
    paid: 'Paid',
    void: 'Void',
  },
  paymentMethod: { cash: 'Cash', bank: 'Bank', card: 'Card', mobile: 'Mobile' },
};
