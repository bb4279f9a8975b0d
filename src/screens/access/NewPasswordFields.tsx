import { SHORTEST_PASSWORD } from '@installbay/domain/staff/schemas';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PasswordField } from '@/components';
import type { Form } from '@/hooks/useForm';
import type { PasswordValues } from './usePasswordForm';

export function NewPasswordFields({
  form,
}: {
  form: Form<PasswordValues>;
}): ReactElement {
  const { t } = useTranslation();
  const repeatInput = useRef<TextInput>(null);
  return (
    <>
      <PasswordField
        {...form.field('newPassword')}
        label={t('access.newPassword')}
        hint={t('access.newPasswordHint', { limit: SHORTEST_PASSWORD })}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatInput.current?.focus()}
      />
      <PasswordField
        {...form.field('repeatedPassword')}
        ref={repeatInput}
        label={t('access.repeatPassword')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
