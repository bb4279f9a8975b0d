import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/platform/environment';
import type { UnlockResult } from '@/platform/types';

/** Opens the system's fingerprint prompt, unless it is open already. */
export function usePrompt(
  title: string,
  onResult: (result: UnlockResult) => void,
): () => void {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const isOpen = useRef(false);
  return () => {
    if (isOpen.current) {
      return;
    }
    isOpen.current = true;
    biometrics.prompt({ title, cancel: t('common.cancel') }).then(result => {
      isOpen.current = false;
      onResult(result);
    });
  };
}
