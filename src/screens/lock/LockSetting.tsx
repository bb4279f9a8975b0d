import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components';
import { useLockChoice } from './useLockChoice';

export function LockSetting(): ReactElement {
  const { t } = useTranslation();
  const { isOn, isEnrolled, toggle } = useLockChoice();
  return (
    <SwitchRow
      label={t('lock.setting')}
      hint={t(isEnrolled === false ? 'lock.notEnrolled' : 'lock.settingHint')}
      value={isOn}
      isDisabled={!isEnrolled && !isOn}
      onChange={toggle}
    />
  );
}
