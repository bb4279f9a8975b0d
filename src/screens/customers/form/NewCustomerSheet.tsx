import type { Customer } from '@installbay/domain/customers/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { CustomerFields } from './CustomerFields';
import { useNewCustomerForm } from './useNewCustomerForm';

interface Props {
  searched: string;
  onPick(customer: Customer): void;
  onClose(): void;
}

/** Adds a customer without leaving the form that needs one. */
export function NewCustomerSheet({
  searched,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useNewCustomerForm({ searched, onSaved: pick });

  function pick(customer: Customer): void {
    form.finish();
    onClose();
    onPick(customer);
  }

  return (
    <ConfirmSheet
      title={t('customers.form.newTitle')}
      confirm={{ label: t('customers.form.save'), onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      <CustomerFields form={form} onPickHolder={pick} />
    </ConfirmSheet>
  );
}
