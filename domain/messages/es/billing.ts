import type { Translation } from '../translation';
import type * as en from '../en/billing';

export const billingRefusals: Translation<typeof en.billingRefusals> = {
  notAQuantity: 'Ingresa un número entero, 1 o más',
  tooManyLines: 'Una factura admite hasta {{limit, number}} líneas',
  totalNotAboveZero: 'El total de la factura debe ser mayor que cero',
  totalBelowPaid:
    'El total no puede ser menor que lo ya pagado: {{paid, money}}',
  invoiceVoid: '{{invoice}} está anulada',
  invoicePaid: '{{invoice}} ya está pagada. Su saldo es {{balance, money}}.',
  invoiceHasPayments:
    '{{invoice}} tiene pagos por {{paid, money}}. Reviértelos primero.',
  onlyAdminEditsPaid:
    '{{invoice}} tiene un pago, así que solo un administrador puede editarla',
  invoiceKeepsCustomer:
    '{{customer}} ya hizo un pago de {{invoice}}, así que sigue a su nombre',
  moreThanBalance:
    'El monto supera el saldo de {{invoice}}, que es {{balance, money}}',
  paymentNeedsPurpose: 'Elige la factura o la renovación que se paga',
  paymentForOtherCustomer: '{{record}} es de otro cliente, {{customer}}',
  paymentNeedsActiveVehicle:
    '{{plate}} no está activo, así que no se puede renovar',
  paymentNeedsFee:
    '{{plate}} no tiene tarifa de renovación. Defínela primero en el vehículo.',
  paidInFuture: 'Un pago no puede tener fecha posterior a hoy',
  paymentReversed: '{{name}} ya revirtió este pago',
  laterRenewalPayment:
    'Después, el pago {{receipt}} del {{day, day}} renovó {{plate}} hasta el {{expiry, day}}. Revierte ese primero.',
  laterExpiryChange:
    'El {{day, day}}, {{name}} cambió el vencimiento de {{plate}} al {{expiry, day}}. Primero vuelve a la fecha anterior.',
};

export const billingWords: Translation<typeof en.billingWords> = {
  invoiceStatus: {
    open: 'Pendiente',
    partial: 'Parcial',
    paid: 'Pagada',
    void: 'Anulada',
  },
  paymentMethod: {
    cash: 'Efectivo',
    bank: 'Banco',
    card: 'Tarjeta',
    mobile: 'Móvil',
  },
};
