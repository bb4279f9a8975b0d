import type { CustomerDetail } from '@installbay/domain/customers/types';
import type { DetailPage } from '@/components';

export interface TabProps extends DetailPage {
  customer: CustomerDetail;
}
