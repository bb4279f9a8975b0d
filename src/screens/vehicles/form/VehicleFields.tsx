import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Card,
  DayField,
  Pair,
  SectionTitle,
  Text,
  TextField,
  type Choice,
} from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';
import { CustomerField } from '@/screens/customers/CustomerField';

interface Props {
  field(name: 'plate' | 'make' | 'model' | 'renewalFee'): FieldBinding<string>;
  /** Only while it is not known whose vehicle it is. */
  owner?: FieldBinding<Choice | null>;
  /** Only a new vehicle takes one. After that, changing it is a step of its own. */
  expiry?: FieldBinding<string>;
}

export function VehicleFields({ field, owner, expiry }: Props): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  return (
    <>
      <SectionTitle title={t('vehicles.vehicle')} />
      <Card>
        {owner && <CustomerField {...owner} />}
        <TextField
          label={t('vehicles.form.plate')}
          keyboard="code"
          {...field('plate')}
        />
        <Pair>
          <TextField
            label={t('vehicles.form.make')}
            keyboard="name"
            {...field('make')}
          />
          <TextField
            label={t('vehicles.form.model')}
            keyboard="name"
            {...field('model')}
          />
        </Pair>
      </Card>
      {can('renewals.work') && <RenewalFields field={field} expiry={expiry} />}
    </>
  );
}

function RenewalFields({ field, expiry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('renewals.renewal')} />
      <Card>
        <AmountField label={t('vehicles.form.fee')} {...field('renewalFee')} />
        {expiry ? (
          <DayField
            label={t('vehicles.form.expiry')}
            hint={t('vehicles.form.expiryHint')}
            isOptional
            {...expiry}
          />
        ) : (
          <Text variant="secondary">{t('vehicles.form.expiryElsewhere')}</Text>
        )}
      </Card>
    </>
  );
}
