import type { Instant } from '../days';

export interface Customer {
  id: string;
  name: string;
  phone: string;
  email: string | null;
  address: string | null;
  createdAt: Instant;
  deletedAt: Instant | null;
}
