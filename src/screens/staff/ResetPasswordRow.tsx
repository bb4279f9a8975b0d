import type { Staff } from '@installbay/domain/staff/types';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RecordRow } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useStack } from '@/navigation/useStack';
import { staffService } from '@/services/staff.service';

export function ResetPasswordRow({ person }: { person: Staff }): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const [isAsking, setIsAsking] = useState(false);
  const reset = useSave(staffService.resetPassword, {
    onSaved(withPassword) {
      setIsAsking(false);
      stack.push('OneTimePassword', { person: withPassword });
    },
  });
  return (
    <>
      <RecordRow
        icon={KeyRound}
        tone="accent"
        title={t('staff.password.reset')}
        subtitle={t('staff.password.resetHint')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('staff.password.resetTitle')}
          message={t('staff.password.resetMessage', { name: person.name })}
          confirm={{
            label: t('staff.password.reset'),
            onPress: () => reset.run(person.id),
          }}
          save={reset}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
