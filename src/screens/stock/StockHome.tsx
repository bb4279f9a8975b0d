import {
  groupIdentifier,
  identifierOf,
  productOf,
} from '@installbay/domain/stock/labels';
import { UNIT_KINDS, type StockSummary } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Bar,
  Card,
  FiguresCard,
  RecordRow,
  RowGroup,
  SectionTitle,
  Text,
  UnitRow,
} from '@/components';
import { useDates } from '@/hooks/useDates';
import { useLinks } from '@/hooks/useLinks';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/wording';
import { useStack } from '@/navigation/useStack';
import { dotted } from '@/utils/dotted';
import { ReceiveCard } from './ReceiveCard';
import { STATUS_MARKS, useMovementLook } from './useMovementLook';

const LOW_SHOWN = 4;

interface Props {
  stock: StockSummary;
}

export function StockFigures({ stock }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const faulty = stock.faulty.device + stock.faulty.sim;
  return (
    <FiguresCard
      figures={[
        ...UNIT_KINDS.map(kind => ({
          label: t('stock.units', { context: kind }),
          value: format.number(stock.inStock[kind]),
        })),
        {
          label: t('unitStatus.faulty'),
          value: format.number(faulty),
          color: faulty > 0 ? 'danger' : 'brand',
        },
      ]}
    />
  );
}

/** The body of a storekeeper's Home. */
export function StorekeeperSections({ stock }: Props): ReactElement {
  const { can } = useSession();
  return (
    <>
      {can('stock.receive') && <ReceiveCard />}
      <RunningLow stock={stock} />
      <ToHandOut stock={stock} />
      <FaultyUnits stock={stock} />
      <LatestMovements stock={stock} />
    </>
  );
}

export function RunningLow({ stock }: Props): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack();
  if (stock.low.length === 0) {
    return null;
  }
  const onPress = (): void => stack.push('StockLevels', { onlyLow: true });
  return (
    <>
      <SectionTitle
        title={t('stock.levels.runningLow')}
        action={{ label: t('common.seeAll'), onPress }}
      />
      <Card onPress={onPress}>
        {stock.low
          .slice(0, LOW_SHOWN)
          .map(({ id, kind, name, inStock, minimum }) => (
            <Bar
              key={id}
              label={t('stock.levels.name', { context: kind, name })}
              value={t('stock.levels.share', { inStock, minimum })}
              share={inStock / minimum}
            />
          ))}
      </Card>
    </>
  );
}

function ToHandOut({ stock }: Props): ReactElement | null {
  const { t } = useTranslation();
  const links = useLinks();
  const { timeOrDay } = useDates();
  if (stock.toHandOut.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('stock.home.toHandOut')} />
      <RowGroup>
        {stock.toHandOut.map(({ unit, hold }) => (
          <UnitRow
            key={unit.id}
            unit={unit}
            subtitle={`${groupIdentifier(identifierOf(unit))}\n${dotted(hold.technicianName, hold.number)}`}
            trailing={
              <Text variant="heading">{timeOrDay(hold.scheduledAt)}</Text>
            }
            onPress={links.unit(unit)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function FaultyUnits({ stock }: Props): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack();
  const kinds = UNIT_KINDS.filter(kind => stock.faulty[kind] > 0);
  if (kinds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('stock.home.toSortOut')} />
      <RowGroup>
        {kinds.map(kind => (
          <RecordRow
            key={kind}
            {...STATUS_MARKS.faulty}
            title={t('stock.home.faulty', {
              context: kind,
              count: stock.faulty[kind],
            })}
            subtitle={t('stock.home.faultyHint')}
            onPress={() => stack.push('StockList', { kind, status: 'faulty' })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function LatestMovements({ stock }: Props): ReactElement | null {
  const { t } = useTranslation();
  const links = useLinks();
  const { timeOrDay } = useDates();
  const lookOf = useMovementLook();
  if (stock.latest.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('stock.home.latest')} />
      <RowGroup>
        {stock.latest.map(({ unit, movement }) => (
          <RecordRow
            key={movement.id}
            {...lookOf(movement)}
            subtitle={dotted(productOf(unit), timeOrDay(movement.createdAt))}
            onPress={links.unit(unit)}
          />
        ))}
      </RowGroup>
    </>
  );
}
