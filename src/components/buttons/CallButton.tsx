import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutsideApps } from '@/hooks/useOutsideApps';
import type { Tone } from '@/theme';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  phone: string;
  tone?: Tone;
}

export function CallButton({
  name,
  phone,
  tone = 'accent',
}: Props): ReactElement {
  const { t } = useTranslation();
  const { call } = useOutsideApps();
  return (
    <IconButton
      label={t('common.call', { name })}
      icon={Phone}
      tone={tone}
      onPress={() => call(phone)}
    />
  );
}
