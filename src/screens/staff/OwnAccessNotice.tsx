import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';

export function OwnAccessNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="accent"
      title={t('staff.ownAccessChanges')}
      detail={t('staff.ownAccessDetail')}
    />
  );
}
