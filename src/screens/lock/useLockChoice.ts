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
  toggle(): void;
}

export function useLockChoice(): LockChoice {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useStoreDispatch();
  const { biometrics } = usePlatform();
  const isOn = useStoreState(state => state.lock.isOn === true);
  const [isEnrolled, setIsEnrolled] = useState<boolean | null>(null);

  useEffect(() => {
    biometrics.isEnrolled().then(setIsEnrolled);
  }, [biometrics]);
  // The person may be coming back from adding a fingerprint.
  useOnReturn(() => biometrics.isEnrolled().then(setIsEnrolled));

  function toggle(): void {
    dispatch(lockChosen(!isOn));
    toast(t(isOn ? 'lock.turnedOff' : 'lock.turnedOn'));
  }

  const confirmToggle = usePrompt(t('lock.confirmPrompt'), result => {
    if (result === 'success') {
      toggle();
    } else if (result !== 'cancelled') {
      toast(t('lock.notRecognised'), 'danger');
    }
  });

  // Someone who has removed their fingerprints can still turn the lock off.
  return {
    isOn,
    isEnrolled,
    toggle: isEnrolled === false ? toggle : confirmToggle,
  };
}
