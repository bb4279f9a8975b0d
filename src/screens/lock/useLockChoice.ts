import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnReturn } from '@/hooks/useOnReturn';
import { useToast } from '@/hooks/useToast';
import { usePlatform } from '@/platform/environment';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { lockChosen } from '@/store/lock.slice';
import { usePrompt } from './usePrompt';

interface LockChoice {
  isOn: boolean;
  /** Null until the phone has answered. */
  isEnrolled: boolean | null;
  choose(isOn: boolean): void;
}

export function useLockChoice(): LockChoice {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useStoreDispatch();
  const prompt = usePrompt();
  const { biometrics } = usePlatform();
  const isOn = useStoreState(state => state.lock.isOn === true);
  const [isEnrolled, setIsEnrolled] = useState<boolean | null>(null);

  useEffect(() => {
    biometrics.isEnrolled().then(setIsEnrolled);
  }, [biometrics]);
  // The person may be coming back from adding a fingerprint.
  useOnReturn(() => biometrics.isEnrolled().then(setIsEnrolled));

  async function choose(isWanted: boolean): Promise<void> {
    // Someone who has removed their fingerprints can still turn the lock off.
    const result = isEnrolled
      ? await prompt(t('lock.confirmPrompt'))
      : 'success';
    if (result === 'success') {
      dispatch(lockChosen(isWanted));
      toast(t(isWanted ? 'lock.turnedOn' : 'lock.turnedOff'));
    } else if (result !== 'cancelled') {
      toast(t('lock.notRecognised'), 'danger');
    }
  }

  return { isOn, isEnrolled, choose };
}
