import type { Unit, UnitKind } from '@installbay/domain/stock/types';
import { toFailure, type Failure } from '@/services/failure';
import { stockService } from '@/services/stock.service';
import { useStoreDispatch } from '@/store/hooks';

export type LookUpResult = { units: Unit[] } | { failure: Failure };

/** Always asks the server: a saved answer could call a fitted unit free. */
export function useLookUp(): (
  code: string,
  kind?: UnitKind,
) => Promise<LookUpResult> {
  const dispatch = useStoreDispatch();
  return async (code, kind) => {
    const { data, error } = await dispatch(
      stockService.lookUpUnits.initiate({ code, kind }, { track: false }),
    );
    return error ? { failure: toFailure(error) } : { units: data.items };
  };
}
