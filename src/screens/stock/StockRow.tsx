import type { Unit } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, UnitRow, UnitStatusPill } from '@/components';
import { useLinks } from '@/hooks/useLinks';

export function StockRow({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const place =
    unit.plate ??
    (unit.heldBy && t('stock.list.forJob', { job: unit.heldBy.number }));
  return (
    <UnitRow
      unit={unit}
      trailing={
        <>
          <UnitStatusPill status={unit.status} />
          {place ? (
            <Text variant="secondary" numberOfLines={1}>
              {place}
            </Text>
          ) : null}
        </>
      }
      onPress={useLinks().unit(unit)}
    />
  );
}
