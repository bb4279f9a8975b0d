import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { BatchStep } from './BatchStep';
import { ProductStep } from './ProductStep';
import { useBatch, useWaitingBatch } from './useBatch';

/** Asks what has arrived, then takes its units. A batch that was left is taken up again. */
export function ReceiveScreen({ route }: ScreenProps<'Receive'>): ReactElement {
  const waiting = useWaitingBatch();
  const [kind, setKind] = useState(
    route.params?.kind ?? waiting?.kind ?? 'device',
  );
  const batch = useBatch(kind);
  const [isStarted, setIsStarted] = useState(false);
  // Once started, the batch stays up even if its last line is removed.
  if (!isStarted && batch.lines.length > 0) {
    setIsStarted(true);
  }

  if (isStarted) {
    return <BatchStep batch={batch} onDiscarded={() => setIsStarted(false)} />;
  }
  return (
    <ProductStep
      kind={kind}
      onKind={setKind}
      onPick={product => {
        batch.change({ product });
        setIsStarted(true);
      }}
    />
  );
}
