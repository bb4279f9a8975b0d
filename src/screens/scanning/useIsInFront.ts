import { useIsFocused } from '@react-navigation/native';
import { useStoreState } from '@/store/hooks';

/** Whether the person can see this screen, which is when its camera may run. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const isInView = useStoreState(
    ({ lock }) => lock.isAppActive && !lock.isLocked,
  );
  return isFocused && isInView;
}
