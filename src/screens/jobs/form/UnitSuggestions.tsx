import { identifierOf } from '@installbay/domain/stock/labels';
import type { UnitKind } from '@installbay/domain/stock/types';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, RowGroup, UnitRow } from '@/components';
import { useList } from '@/hooks/useList';
import { stockService } from '@/services/stock.service';

const FEWEST_CHARACTERS = 3;
const MOST_SUGGESTIONS = 4;

interface Props {
  kind: UnitKind;
  typed: string;
  onPick(identifier: string): void;
}

/** Units in stock that hold the typed digits. */
export function UnitSuggestions({
  kind,
  typed,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const filter = {
    kind,
    status: 'in_stock',
    q: typed,
    limit: MOST_SUGGESTIONS,
  } as const;
  const { items } = useList(
    stockService.listUnits,
    typed.length >= FEWEST_CHARACTERS ? filter : skipToken,
  );
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {items.map(unit => (
        <UnitRow
          key={unit.id}
          unit={unit}
          icon={undefined}
          trailing={
            unit.heldBy && (
              <Pill
                label={t('jobs.heldFor', { job: unit.heldBy.number })}
                tone="accent"
              />
            )
          }
          onPress={() => onPick(identifierOf(unit))}
        />
      ))}
    </RowGroup>
  );
}
