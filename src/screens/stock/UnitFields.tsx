import { looksMistyped } from '@installbay/domain/stock/rules';
import type { DeviceInput, SimInput } from '@installbay/domain/stock/schemas';
import type { UnitKind } from '@installbay/domain/stock/types';
import { digitsOf } from '@installbay/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import type { FieldBinding } from '@/hooks/useForm';

type Props = FieldBinding<string> & { kind: UnitKind };

/** A form's values under the names of both kinds. Each kind's schema takes its own. */
export function unitValues(
  identifier: string,
  product: string,
  alias: string | null,
): Record<keyof DeviceInput | keyof SimInput, string> {
  return {
    imei: identifier,
    model: product,
    serial: alias ?? '',
    iccid: identifier,
    operator: product,
    msisdn: alias ?? '',
  };
}

export function IdentifierField({ kind, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('stock.identifier', { context: kind })}
      hint={
        looksMistyped(digitsOf(field.value))
          ? t('scanning.checkDigit')
          : undefined
      }
      keyboard="digits"
      {...field}
    />
  );
}

export function AliasField({ kind, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('stock.alias', { context: kind })}
      placeholder={t('stock.aliasPlaceholder')}
      keyboard={kind === 'device' ? 'code' : 'phone'}
      {...field}
    />
  );
}
