export const billingRefusals = {};

export const billingWords = {
  invoiceStatus: {
    open: 'Open',
    partial: 'Partial',
    paid: 'Paid',
    void: 'Void',
  },
  paymentMethod: { cash: 'Cash', bank: 'Bank', card: 'Card', mobile: 'Mobile' },
};
