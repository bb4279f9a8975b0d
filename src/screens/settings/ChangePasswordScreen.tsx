import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, Notice, PasswordField } from '@/components';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { NewPasswordFields } from '@/screens/access/NewPasswordFields';
import { usePasswordForm } from '@/screens/access/usePasswordForm';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { staff } = useSession();
  const form = usePasswordForm({
    asksForCurrent: true,
    onSaved: navigation.goBack,
  });
  const mayHaveChanged =
    form.failure !== null && form.failure.kind !== 'refused';

  return (
    <FormScreen
      form={form}
      title={t('settings.changePassword')}
      subtitle={staff.email}
      submit={{ label: t('access.savePassword'), icon: KeyRound }}
    >
      <Card>
        <PasswordField
          {...form.field('currentPassword')}
          label={t('access.currentPassword')}
          autoComplete="current-password"
        />
        <NewPasswordFields form={form} />
      </Card>
      {mayHaveChanged ? (
        <Notice tone="accent" title={t('settings.passwordInDoubt')} />
      ) : (
        <Notice tone="neutral" title={t('settings.otherPhonesSignOut')} />
      )}
    </FormScreen>
  );
}
