import type { UnitKind } from '@installbay/domain/stock/types';
import { useEffect, useRef } from 'react';
import { useLookUp, type LookUpResult } from '@/screens/scanning/useLookUp';

interface LatestLookUp {
  /** Answers null once a later look-up, `forget` or leaving the screen has overtaken it. */
  lookUp(code: string): Promise<LookUpResult | null>;
  forget(): void;
}

/** On a weak signal, the answer for a code that was cleared must not replace the unit scanned since. */
export function useLatestLookUp(
  kind: UnitKind,
  mostMilliseconds?: number,
): LatestLookUp {
  const ask = useLookUp(mostMilliseconds);
  const awaited = useRef<Promise<LookUpResult> | null>(null);

  async function lookUp(code: string): Promise<LookUpResult | null> {
    const answer = ask(code, kind);
    awaited.current = answer;
    const result = await answer;
    return awaited.current === answer ? result : null;
  }

  function forget(): void {
    awaited.current = null;
  }
  useEffect(() => forget, []);

  return { lookUp, forget };
}
