import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components';
import { useSignOut } from '@/hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon={LogOut}
        look="outline"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirm={{ label: t('settings.signOut'), onPress: signOut }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
