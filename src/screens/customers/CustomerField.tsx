import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Monogram,
  PickerSheet,
  RECORD_ICONS,
  type Choice,
} from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { customersService } from '@/services/customers.service';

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
  const search = useSearch();
  const customers = useList(customersService.listCustomers, {
    q: search.query,
  });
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
      onPick={({ id, name }) => onChange({ id, name })}
      onClose={onClose}
    />
  );
}
