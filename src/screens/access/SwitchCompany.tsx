import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, RecordRow } from '@/components';
import { useSignOut } from '@/hooks/useSignOut';
import type { State } from '@/store';
import { useStoreState } from '@/store/hooks';

/** Leaving loses typed work for good, and with no signal there is no way back in. */
function selectIsHardToUndo({ drafts, connection }: State): boolean {
  const hasTypedWork = Object.values(drafts).some(
    draft => Object.keys(draft.changes).length > 0,
  );
  return hasTypedWork || !connection.isOnline;
}

/** A row in Settings, and a button on Sign in. */
export function SwitchCompany({
  look,
}: {
  look: 'row' | 'button';
}): ReactElement {
  const { t } = useTranslation();
  const { switchCompany } = useSignOut();
  const isHardToUndo = useStoreState(selectIsHardToUndo);
  const [isAsking, setIsAsking] = useState(false);
  const label = t('access.switchCompany');
  const control = {
    icon: ArrowLeftRight,
    onPress: isHardToUndo ? () => setIsAsking(true) : switchCompany,
  };
  return (
    <>
      {look === 'row' ? (
        <RecordRow
          {...control}
          title={label}
          subtitle={t('settings.switchCompanyHint')}
        />
      ) : (
        <Button {...control} label={label} look="glass" />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('settings.switchCompanyTitle')}
          message={t('settings.signOutMessage')}
          confirm={{ label, onPress: switchCompany }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
