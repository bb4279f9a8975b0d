import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { toFailure, type Failure } from '@/services/failure';
import { stockService } from '@/services/stock.service';
import { useStoreDispatch } from '@/store/hooks';

export type LookUpResult = { units: Unit[] } | { failure: Failure };

/**
 * Always asks the server: a saved answer could call a fitted unit free.
 * Given a time, it gives up after that rather than after the usual time-out.
 */
export function useLookUp(
  mostMilliseconds?: number,
): (code: string, kind?: UnitKind) => Promise<LookUpResult> {
  const dispatch = useStoreDispatch();
  return async (code, kind) => {
    const request = dispatch(
      stockService.lookUpUnits.initiate({ code, kind }, { track: false }),
    );
    const timer =
      mostMilliseconds && setTimeout(request.abort, mostMilliseconds);
    const { data, error } = await request;
    clearTimeout(timer);
    return error ? { failure: toFailure(error) } : { units: data.items };
  };
}
