import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BrandScreen,
  Button,
  Card,
  Column,
  SaveProblem,
  Text,
} from '@/components';
import { useSignOut } from '@/hooks/useSignOut';
import { useStoreState } from '@/store/hooks';
import { Masthead } from './Masthead';
import { NewPasswordFields } from './NewPasswordFields';
import { usePasswordForm } from './usePasswordForm';

export function ChoosePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSignOut();
  const name = useStoreState(state => state.session.person?.staff.name);
  const form = usePasswordForm({ asksForCurrent: false });

  return (
    <BrandScreen>
      <Masthead line={t('access.welcome', { name })} />
      <Card isRaised>
        <Column gap="hair">
          <Text role="heading" variant="title">
            {t('access.choosePassword')}
          </Text>
          <Text variant="secondary">{t('access.choosePasswordMessage')}</Text>
        </Column>
        <NewPasswordFields form={form} />
        {!form.errors.newPassword && (
          <SaveProblem failure={form.failure} onRetry={form.submit} />
        )}
        <Button
          label={t('access.savePassword')}
          icon={KeyRound}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      </Card>
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        look="glass"
        onPress={signOut}
      />
    </BrandScreen>
  );
}
