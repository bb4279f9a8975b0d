import {
  isUnitLine,
  type BatchLine,
  type Findings,
} from '@installbay/domain/stock/batch';
import { identifierOf } from '@installbay/domain/stock/labels';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { toFailure, type Failure } from '@/services/failure';
import { stockService } from '@/services/stock.service';
import { useStoreDispatch, useStoreState } from '@/store/hooks';

/** A weak signal can recover without the phone ever reporting that it was lost. */
const RETRY_MILLISECONDS = 10_000;

export interface BatchCheck {
  findings: Findings;
  /** Why the lines that are not checked yet could not be. */
  failure: Failure | null;
  checkAgain(): void;
}

/** Asks which lines are known already: every waiting line in one request, and one request at a time. */
export function useBatchCheck(
  lines: BatchLine[],
  onFound: (findings: Findings) => void,
): BatchCheck {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isOnline = useStoreState(state => state.connection.isOnline);
  const [findings, setFindings] = useState<Findings>(new Map());
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isAsking, setIsAsking] = useState(false);
  const identifiers = lines
    .filter(isUnitLine)
    .map(line => line.identifier)
    .filter(identifier => !findings.has(identifier));
  const isWaiting = identifiers.length > 0;

  const ask = useEffectEvent(async () => {
    setIsAsking(true);
    const { data, error } = await dispatch(
      stockService.checkBatch.initiate({ identifiers }, { track: false }),
    );
    if (error) {
      setFailure(toFailure(error));
    } else {
      const known = new Map(data.known.map(unit => [identifierOf(unit), unit]));
      const found = new Map(
        identifiers.map(asked => [asked, known.get(asked) ?? null]),
      );
      setFindings(earlier => new Map([...earlier, ...found]));
      onFound(found);
    }
    setIsAsking(false);
  });

  useEffect(() => {
    if (isWaiting && isOnline && !isAsking && !failure) {
      ask();
    }
  }, [isWaiting, isOnline, isAsking, failure]);

  useEffect(() => {
    if (failure) {
      // Offline, nothing is asked until the signal returns, and then it is asked at once.
      const timer = setTimeout(
        () => setFailure(null),
        isOnline ? RETRY_MILLISECONDS : 0,
      );
      return () => clearTimeout(timer);
    }
  }, [failure, isOnline]);

  // A known unit's own page, opened from here, may have changed or deleted it.
  useEffect(
    () => navigation.addListener('focus', () => setFindings(new Map())),
    [navigation],
  );

  return {
    findings,
    failure: isWaiting ? failure : null,
    checkAgain() {
      setFindings(new Map());
      setFailure(null);
    },
  };
}
