import type { Payment } from '../billing/types';
import type { Day, Instant } from '../days';
import type { Money } from '../money';
import type { Page } from '../paging';
import type { Vehicle, VehicleStatus } from '../vehicles/types';

export const QUEUE_STATES = ['due', 'overdue'] as const;
export type QueueState = (typeof QUEUE_STATES)[number];

export const FOLLOW_UP_OUTCOMES = [
  'promised',
  'refused',
  'unreachable',
  'other',
] as const;
export type FollowUpOutcome = (typeof FOLLOW_UP_OUTCOMES)[number];

export interface FollowUp {
  id: string;
  vehicleId: string;
  staffId: string;
  staffName: string;
  note: string;
  outcome: FollowUpOutcome;
  nextDate: Day | null;
  createdAt: Instant;
}

export type FollowUpSummary = Pick<
  FollowUp,
  'outcome' | 'nextDate' | 'createdAt'
>;

/** A vehicle, as the people who chase its fee see it. */
export interface Renewal {
  /** The vehicle's id. */
  id: string;
  plate: string;
  make: string;
  model: string;
  status: VehicleStatus;
  renewalExpiry: Day | null;
  renewalFee: Money;
  customerId: string;
  customerName: string;
  customerPhone: string;
  customerDeletedAt: Instant | null;
  lastFollowUp: FollowUpSummary | null;
}

export interface RenewalDetail extends Renewal, Omit<Vehicle, 'renewalFee'> {
  /** Towards the coming year only. Left out for someone who may not see billing. */
  partPayments?: Payment[];
}

export type QueueTotals = Record<QueueState, { count: number; fees: Money }>;

export interface RenewalPage extends Page<Renewal> {
  /** Of everything that matches the search, on both tabs. */
  totals: QueueTotals;
}
