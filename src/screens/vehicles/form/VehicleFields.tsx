import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField, Pair, TextField } from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useSession } from '@/hooks/useSession';

interface Props {
  field(name: 'plate' | 'make' | 'model' | 'renewalFee'): FieldBinding<string>;
  /** Only a new vehicle takes one. After that, changing it is a step of its own. */
  expiry?: FieldBinding<string>;
}

export function VehicleFields({ field, expiry }: Props): ReactElement {
  const { t } = useTranslation();
  const worksRenewals = useSession().can('renewals.work');
  return (
    <>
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
      {worksRenewals && (
        <AmountField label={t('vehicles.form.fee')} {...field('renewalFee')} />
      )}
      {worksRenewals && expiry && (
        <DayField
          label={t('vehicles.form.expiry')}
          hint={t('vehicles.form.expiryHint')}
          isOptional
          {...expiry}
        />
      )}
    </>
  );
}
