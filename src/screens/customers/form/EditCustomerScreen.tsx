import { customerSchema } from '@installbay/domain/customers/schemas';
import type { Customer } from '@installbay/domain/customers/types';
import type { Instant } from '@installbay/domain/days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PendingScreen } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { customersService } from '@/services/customers.service';
import { CustomerFields } from './CustomerFields';

export function EditCustomerScreen({
  route,
}: ScreenProps<'EditCustomer'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(customersService.getCustomer, route.params.id);
  return read.data ? (
    <EditCustomerForm customer={read.data} savedAt={read.savedAt} />
  ) : (
    <PendingScreen title={t('customers.edit')} read={read} shape={[4]} />
  );
}

interface Props {
  customer: Customer;
  savedAt: Instant | null;
}

function EditCustomerForm({ customer, savedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const { id, name, phone, email, address } = customer;
  const form = useForm({
    draftName: `customer/${id}`,
    initialValues: { name, phone, email: email ?? '', address: address ?? '' },
    schema: customerSchema,
    endpoint: customersService.editCustomer,
    toRequest: input => ({ id, ...input }),
    onSaved(saved) {
      toast(t('customers.wasSaved', { name: saved.name }));
      stack.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('customers.edit')}
      subtitle={name}
      savedAt={savedAt}
      submit={{ label: t('customers.form.save'), icon: CircleCheck }}
    >
      <CustomerFields form={form} editedId={id} />
    </FormScreen>
  );
}
