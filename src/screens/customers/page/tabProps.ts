import type { CustomerDetail } from '@installbay/domain/customers/types';
import type { ReactNode } from 'react';
import type { Read } from '@/hooks/useRead';

export interface TabProps {
  customer: CustomerDetail;
  record: Read<CustomerDetail>;
  /** The hero and the segments, which scroll with each tab's list. */
  header: ReactNode;
}
