import { customerSchema } from '@installbay/domain/customers/schemas';
import type { Customer } from '@installbay/domain/customers/types';
import { searchedDigits } from '@installbay/domain/text';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { customersService } from '@/services/customers.service';
import type { CustomerValues } from './CustomerFields';

interface Options {
  /** A name or a number that was searched for, so that it need not be typed again. */
  searched?: string;
  onSaved(customer: Customer): void;
}

export function useNewCustomerForm({
  searched = '',
  onSaved,
}: Options): Form<CustomerValues> {
  const { t } = useTranslation();
  const toast = useToast();
  const isNumber = searchedDigits(searched) !== null;
  return useForm({
    draftName: `customer/new/${searched}`,
    initialValues: {
      name: isNumber ? '' : searched,
      phone: isNumber ? searched : '',
      email: '',
      address: '',
    },
    schema: customerSchema,
    endpoint: customersService.addCustomer,
    toRequest: input => input,
    onSaved(customer) {
      toast(t('customers.wasSaved', { name: customer.name }));
      onSaved(customer);
    },
  });
}
