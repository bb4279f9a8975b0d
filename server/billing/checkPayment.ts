import {
  whyNotAmount,
  whyNotPaidOn,
  whyNotPayInvoice,
  whyNotPayRenewal,
} from '@installbay/domain/billing/paymentRules';
import type { PaymentInput } from '@installbay/domain/billing/schemas';
import { dayOf, isDay, type Day, type Instant } from '@installbay/domain/days';
import { refusal } from '@installbay/domain/refusals';
import type { Vehicle } from '@installbay/domain/vehicles/types';
import dayjs from 'dayjs';
import type { Context } from '../context';
import { startOfDay } from '../database/dayBounds';
import { conflict, invalid, refuseIf } from '../http/errors';
import { getVehicle } from '../vehicles/queries';
import { getInvoice } from './invoiceQueries';

interface CheckedPayment {
  customerId: string;
  paidAt: Instant;
  vehicle: Vehicle | null;
}

export async function checkPayment(
  context: Context,
  input: PaymentInput,
): Promise<CheckedPayment> {
  const { vehicleId, invoiceId } = input;
  const vehicle = vehicleId ? await getVehicle(context, vehicleId) : null;
  const invoice = invoiceId ? await getInvoice(context, invoiceId) : null;
  const paidFor = vehicle ?? invoice;
  if (!paidFor) {
    throw invalid('invoiceId', refusal('paymentNeedsPurpose'));
  }
  const customerId = input.customerId ?? paidFor.customerId;
  if (vehicle) {
    checkBelongsTo(customerId, vehicle, vehicle.plate);
    refuseIf(whyNotPayRenewal(vehicle));
  }
  if (invoice) {
    checkBelongsTo(customerId, invoice, invoice.number);
    refuseIf(whyNotPayInvoice(invoice), 'invoiceId');
    refuseIf(whyNotAmount(invoice, input.amount), 'amount');
  }
  const paidAt = checkedMoment(context, input.paidAt ?? context.now);
  return { customerId, paidAt, vehicle };
}

function checkBelongsTo(
  customerId: string,
  owner: { customerId: string; customerName: string },
  record: string,
): void {
  if (owner.customerId !== customerId) {
    throw conflict(
      refusal('paymentForOtherCustomer', {
        record,
        customer: owner.customerName,
      }),
    );
  }
}

/** A day with no time means now if it is today, and otherwise its midday. */
function checkedMoment(
  { company, today, now }: Context,
  paid: Day | Instant,
): Instant {
  const day = isDay(paid) ? paid : dayOf(paid, company.timeZone);
  const reason = whyNotPaidOn(day, today);
  if (reason) {
    throw invalid('paidAt', reason);
  }
  if (!isDay(paid)) {
    return paid;
  }
  const midday = dayjs(startOfDay(day, company.timeZone)).add(12, 'hour');
  return day === today ? now : midday.toISOString();
}
