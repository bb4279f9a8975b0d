import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Splash } from '@/components';
import { Coverable, CoverContext } from '@/components/layout/Coverable';
import { useSignOut } from '@/hooks/useSignOut';
import { useStoreState, useWholeStore } from '@/store/hooks';
import { selectTriesLeft, unlockTried } from '@/store/lock.slice';
import { LockScreen } from './LockScreen';
import { usePrompt } from './usePrompt';

/** Covers the app while it is locked, and in the app switcher whenever the lock is on. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const store = useWholeStore();
  const { askForPassword } = useSignOut();
  const lock = useStoreState(state => state.lock);
  const isSignedIn = useStoreState(state => state.session.token !== null);
  const isLocked = isSignedIn && lock.isLocked;

  const unlock = usePrompt(t('lock.prompt'), result => {
    store.dispatch(unlockTried(result));
    if (selectTriesLeft(store.getState()) === 0) {
      askForPassword();
    }
  });

  function renderCover(): ReactElement | null {
    if (isLocked) {
      return <LockScreen onUnlock={unlock} onUsePassword={askForPassword} />;
    }
    return isSignedIn && lock.isOn && !lock.isAppActive ? <Splash /> : null;
  }

  useFirstPrompt(isLocked, lock.isAppActive, unlock);
  useKeysHeldBack(isLocked);
  return (
    <CoverContext value={renderCover()}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}

/** Once for each locking. The prompt itself takes the app out of the front, so asking at each return would never end. */
function useFirstPrompt(
  isLocked: boolean,
  isAppActive: boolean,
  prompt: () => void,
): void {
  const hasPrompted = useRef(false);
  const onLocked = useEffectEvent(prompt);
  useEffect(() => {
    if (!isLocked) {
      hasPrompted.current = false;
    } else if (isAppActive && !hasPrompted.current) {
      hasPrompted.current = true;
      onLocked();
    }
  }, [isLocked, isAppActive]);
}

/** Neither the keyboard nor Android's Back may reach the screen under the lock. */
function useKeysHeldBack(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) {
      return;
    }
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      });
      return () => listener.remove();
    }
  }, [isLocked]);
}
