import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RecordRow } from '@/components';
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

export function SwitchCompanyRow(): ReactElement {
  const { t } = useTranslation();
  const { switchCompany } = useSignOut();
  const isHardToUndo = useStoreState(selectIsHardToUndo);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RecordRow
        icon={ArrowLeftRight}
        title={t('access.switchCompany')}
        subtitle={t('settings.switchCompanyHint')}
        onPress={isHardToUndo ? () => setIsAsking(true) : switchCompany}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('settings.switchCompanyTitle')}
          message={t('settings.signOutMessage')}
          confirm={{ label: t('access.switchCompany'), onPress: switchCompany }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
