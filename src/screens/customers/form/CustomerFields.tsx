import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, TextField } from '@/components';
import type { Form } from '@/hooks/useForm';
import { PhoneWarning, type PhoneWarningProps } from './PhoneWarning';

export type CustomerValues = Record<
  'name' | 'phone' | 'email' | 'address',
  string
>;

interface Props extends Omit<PhoneWarningProps, 'phone'> {
  form: Form<CustomerValues>;
}

export function CustomerFields({ form, ...warning }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('customers.form.contact')} />
      <Card>
        <TextField
          label={t('customers.form.name')}
          keyboard="name"
          {...form.field('name')}
        />
        <TextField
          label={t('customers.form.phone')}
          keyboard="phone"
          {...form.field('phone')}
        />
        <PhoneWarning phone={form.values.phone} {...warning} />
      </Card>
      <SectionTitle title={t('customers.form.moreDetails')} />
      <Card>
        <TextField
          label={t('customers.form.email')}
          keyboard="email"
          {...form.field('email')}
        />
        <TextField
          label={t('customers.form.address')}
          keyboard="name"
          multiline
          {...form.field('address')}
        />
      </Card>
    </>
  );
}
