import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Labelled, type LabelledProps } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

/** The keyboard, and the help that the phone may give, for each kind of text. */
export const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends TextBoxProps, LabelledProps {
  keyboard?: keyof typeof KEYBOARDS;
}

export function TextField({
  hint,
  error,
  keyboard = 'sentence',
  ...box
}: TextFieldProps): ReactElement {
  return (
    <Labelled label={box.label} hint={hint} error={error}>
      <TextBox {...KEYBOARDS[keyboard]} hasError={Boolean(error)} {...box} />
    </Labelled>
  );
}
