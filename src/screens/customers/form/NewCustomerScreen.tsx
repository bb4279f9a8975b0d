import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { CustomerFields } from './CustomerFields';
import { useNewCustomerForm } from './useNewCustomerForm';

export function NewCustomerScreen({
  navigation,
}: ScreenProps<'NewCustomer'>): ReactElement {
  const { t } = useTranslation();
  const form = useNewCustomerForm({
    onSaved: ({ id }) => navigation.replace('Customer', { id }),
  });
  return (
    <FormScreen
      form={form}
      title={t('customers.form.newTitle')}
      submit={{ label: t('customers.form.save'), icon: CircleCheck }}
    >
      <CustomerFields form={form} />
    </FormScreen>
  );
}
