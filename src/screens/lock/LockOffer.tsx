import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RecordRow, RowGroup } from '@/components';
import { useStoreDispatch } from '@/store/hooks';
import { lockChosen } from '@/store/lock.slice';
import { useLockChoice } from './useLockChoice';

export function LockOffer(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isEnrolled, toggle } = useLockChoice();
  if (!isEnrolled) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t('lock.offerTitle')}
      message={t('lock.offerMessage')}
      confirm={{ label: t('lock.turnOn'), onPress: toggle }}
      cancelLabel={t('lock.notNow')}
      onClose={() => dispatch(lockChosen(false))}
    >
      <RowGroup>
        <RecordRow
          icon={Fingerprint}
          title={t('lock.setting')}
          subtitle={t('lock.settingHint')}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
