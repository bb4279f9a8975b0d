import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { saveAnswered, saveSent } from '@/store/drafts.slice';
import { useWholeStore } from '@/store/hooks';

interface IdempotencyKey {
  /** The same key each time, until it is released. */
  take(): string;
  release(): void;
}

/** Kept with the named draft. Without one, it lasts as long as the component. */
export function useIdempotencyKey(
  endpoint: string,
  name: string | undefined,
): IdempotencyKey {
  const { dispatch, getState } = useWholeStore();
  const unnamed = useRef<string>(undefined);
  if (!name) {
    return {
      take: () => (unnamed.current ??= nanoid()),
      release() {
        unnamed.current = undefined;
      },
    };
  }
  return {
    take() {
      const idempotencyKey =
        getState().drafts[name]?.idempotencyKeys[endpoint] ?? nanoid();
      dispatch(saveSent({ name, endpoint, idempotencyKey }));
      return idempotencyKey;
    },
    release: () => dispatch(saveAnswered({ name, endpoint })),
  };
}
