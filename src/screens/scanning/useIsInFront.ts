import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether the person can see this screen, which is when its camera may run. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsAppActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isFocused && isAppActive;
}
