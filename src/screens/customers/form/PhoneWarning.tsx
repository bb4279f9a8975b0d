import type { Customer } from '@installbay/domain/customers/types';
import * as fields from '@installbay/domain/fields';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Notice, type Action } from '@/components';
import { useLinks } from '@/hooks/useLinks';
import { useList } from '@/hooks/useList';
import { useSettledText } from '@/hooks/useSearch';
import { customersService } from '@/services/customers.service';

export interface PhoneWarningProps {
  phone: string;
  /** The customer being edited, who may keep their own number. */
  editedId?: string;
  /** In a picker, the number's holder is offered as the choice instead of being opened. */
  onPickHolder?(holder: Customer): void;
}

/** It only warns, because a family or a group of firms may share one number. */
export function PhoneWarning({
  phone,
  editedId,
  onPickHolder,
}: PhoneWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const links = useLinks();
  const settled = useSettledText(phone);
  const holders = useList(
    customersService.listCustomers,
    v.is(fields.phone, settled) ? { phone: settled } : skipToken,
  );
  const holder = holders.items.find(({ id }) => id !== editedId);
  if (!holder) {
    return null;
  }

  function waysForward(customer: Customer): Action[] {
    if (onPickHolder) {
      const label = t('customers.form.pickHolder');
      return customer.deletedAt
        ? []
        : [{ label, onPress: () => onPickHolder(customer) }];
    }
    const onPress = links.customer(customer.id);
    return onPress ? [{ label: t('customers.form.openHolder'), onPress }] : [];
  }

  return (
    <Notice
      tone="accent"
      title={t(
        holder.deletedAt
          ? 'customers.form.phoneTakenByDeleted'
          : 'customers.form.phoneTaken',
        { name: holder.name },
      )}
      detail={t('customers.form.phoneTakenDetail')}
      actions={waysForward(holder)}
    />
  );
}
