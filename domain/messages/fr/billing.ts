import type { Translation } from '../translation';
import type * as en from '../en/billing';

export const billingRefusals: Translation<typeof en.billingRefusals> = {
  notAQuantity: 'Saisissez un nombre entier, 1 ou plus',
  tooManyLines: 'Une facture compte au plus {{limit, number}} lignes',
  totalNotAboveZero: 'Le total de la facture doit être supérieur à zéro',
  totalBelowPaid:
    'Le total ne peut pas être inférieur au montant déjà payé, soit {{paid, money}}',
  invoiceVoid: '{{invoice}} est annulée',
  invoicePaid:
    '{{invoice}} est déjà payée. Son solde est de {{balance, money}}.',
  invoiceHasPayments:
    '{{invoice}} a été payée à hauteur de {{paid, money}}. Annulez d’abord ses paiements.',
  onlyAdminEditsPaid:
    '{{invoice}} a reçu un paiement : seul un administrateur peut la modifier',
  invoiceKeepsCustomer:
    '{{customer}} a fait un paiement sur {{invoice}} : elle reste donc à son nom',
  moreThanBalance:
    'Ce montant dépasse le solde de {{invoice}}, soit {{balance, money}}',
  paymentNeedsPurpose: 'Choisissez la facture ou le renouvellement à payer',
  paymentForOtherCustomer:
    '{{record}} appartient à un autre client, {{customer}}',
  paymentNeedsActiveVehicle:
    '{{plate}} n’est pas actif et ne peut donc pas être renouvelé',
  paymentNeedsFee:
    '{{plate}} n’a pas de tarif de renouvellement. Indiquez-le d’abord sur le véhicule.',
  paidInFuture: 'Un paiement ne peut pas porter une date future',
  paymentReversed: '{{name}} a déjà annulé ce paiement',
  laterRenewalPayment:
    'Depuis, le paiement {{receipt}} du {{day, day}} a renouvelé {{plate}} jusqu’au {{expiry, day}}. Annulez d’abord celui-là.',
  laterExpiryChange:
    'Le {{day, day}}, {{name}} a fixé l’échéance de {{plate}} au {{expiry, day}}. Rétablissez d’abord la précédente.',
};

export const billingWords: Translation<typeof en.billingWords> = {
  invoiceStatus: {
    open: 'À payer',
    partial: 'Partielle',
    paid: 'Payée',
    void: 'Annulée',
  },
  paymentMethod: {
    cash: 'Espèces',
    bank: 'Banque',
    card: 'Carte',
    mobile: 'Mobile',
  },
};
