import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components';
import { useConfig } from '@/platform/environment';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useConfig();
  return (
    <Text variant="caption" align="center">
      {t('settings.version', { version: appVersion })}
    </Text>
  );
}
