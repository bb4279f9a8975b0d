import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/platform/environment';
import type { UnlockResult } from '@/platform/types';

/** Opens the system's fingerprint prompt. A second tap while it is opening counts as a cancel. */
export function usePrompt(): (title: string) => Promise<UnlockResult> {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const isOpen = useRef(false);
  return async title => {
    if (isOpen.current) {
      return 'cancelled';
    }
    isOpen.current = true;
    try {
      return await biometrics.prompt({ title, cancel: t('common.cancel') });
    } finally {
      isOpen.current = false;
    }
  };
}
