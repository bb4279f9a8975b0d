import type { UnitKind, UnitStatus } from '@installbay/domain/stock/types';

export type StockRoutes = {
  StockList:
    | {
        kind?: UnitKind;
        status?: UnitStatus;
        product?: { id: string; name: string };
      }
    | undefined;
  Unit: { kind: UnitKind; id: string };
  EditUnit: { kind: UnitKind; id: string };
  Receive: { kind?: UnitKind } | undefined;
  StockLevels: { onlyLow?: boolean } | undefined;
};
