import { draftChanged, draftDropped } from '@/store/drafts.slice';
import { useWholeStore } from '@/store/hooks';

export interface DraftKeeper<Values> {
  read(): Partial<Values>;
  change(changes: Partial<Values>): void;
  drop(except?: (keyof Values)[]): void;
}

/** Keeps typed work through an expired sign-in or a restart. With no name it keeps nothing. */
export function useDraft<Values>(
  name: string | undefined,
): DraftKeeper<Values> {
  const { dispatch, getState } = useWholeStore();
  if (!name) {
    return { read: () => ({}), change: () => {}, drop: () => {} };
  }
  return {
    read: () => getState().drafts[name]?.changes ?? {},
    change: changes => dispatch(draftChanged({ name, changes })),
    drop: (except = []) => dispatch(draftDropped({ name, except })),
  };
}
