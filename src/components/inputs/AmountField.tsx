import type { ReactElement } from 'react';
import { useFormat } from '@/i18n/wording';
import { Text } from '../text/Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as it was typed. The form's `toInput` reads it. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { currencySymbol } = useFormat();
  return (
    <TextField
      keyboard="decimal"
      before={<Text color="muted">{currencySymbol}</Text>}
      {...props}
    />
  );
}
