import type { Customer } from '@installbay/domain/customers/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Monogram,
  PickerSheet,
  RECORD_ICONS,
  type Choice,
  type Action,
} from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import { customersService } from '@/services/customers.service';
import { NewCustomerSheet } from './form/NewCustomerSheet';

type Props = FieldBinding<Choice | null> & { isFixed?: boolean };

export function CustomerField({ isFixed, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('customers.customer')}
      text={field.value?.name}
      error={field.error}
      isFixed={isFixed}
      renderPicker={close => <CustomerChoices {...field} onClose={close} />}
    />
  );
}

function CustomerChoices({
  value,
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const search = useSearch();
  const [isAdding, setIsAdding] = useState(false);
  const customers = useList(customersService.listCustomers, {
    q: search.query,
  });
  const pick = ({ id, name }: Customer): void => onChange({ id, name });
  const add: Action = {
    label: t('customers.add'),
    onPress: () => setIsAdding(true),
  };

  if (isAdding) {
    return (
      <NewCustomerSheet
        searched={search.text.trim()}
        onPick={pick}
        onClose={onClose}
      />
    );
  }
  return (
    <PickerSheet
      title={t('customers.customer')}
      search={search}
      searchHint={t('customers.searchHint')}
      list={customers}
      pickedId={value?.id}
      empty={{
        icon: RECORD_ICONS.customer,
        title: t('customers.emptyTitle'),
        message: t('customers.emptyMessage'),
      }}
      describe={({ name, phone }) => ({
        leading: <Monogram of={name} />,
        title: name,
        subtitle: phone,
      })}
      add={can('customers.write') && add}
      onPick={pick}
      onClose={onClose}
    />
  );
}
