import { useRef } from 'react';
import { draftDropped, draftWritten, onlyFields } from '@/store/drafts.slice';
import { useWholeStore } from '@/store/hooks';

interface DraftKeeper<Values> {
  read(): Partial<Values>;
  change(changes: Partial<Values>): void;
  replace(changes: Partial<Values>): void;
  drop(except?: (keyof Values)[]): void;
}

/** Keeps typed work through an expired sign-in or a restart. With no name, it lasts as long as the component. */
export function useDraft<Values>(
  name: string | undefined,
): DraftKeeper<Values> {
  const { dispatch, getState } = useWholeStore();
  const unnamed = useRef<Partial<Values>>({});
  const owner = useRef(getState().session.person?.staff.id);

  function read(): Partial<Values> {
    return name ? (getState().drafts[name]?.changes ?? {}) : unnamed.current;
  }

  function replace(changes: Partial<Values>): void {
    if (!name) {
      unnamed.current = changes;
    } else if (owner.current === getState().session.person?.staff.id) {
      // Otherwise a look-up that ends after Sign out would leave a draft behind.
      dispatch(draftWritten({ name, changes }));
    }
  }

  function drop(except: (keyof Values)[] = []): void {
    const kept = onlyFields(read(), field => except.includes(field));
    if (name) {
      dispatch(draftDropped(name));
    }
    replace(kept);
  }

  return {
    read,
    change: changes => replace({ ...read(), ...changes }),
    replace,
    drop,
  };
}
