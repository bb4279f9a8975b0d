import { canHaveStatus } from '@installbay/domain/stock/rules';
import { UNIT_STATUSES, type UnitKind } from '@installbay/domain/stock/types';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  Column,
  Header,
  IconButton,
  Notice,
  PagedList,
  RECORD_ICONS,
  SavedDataBanner,
  Screen,
  SearchBox,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ListScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { stockService } from '@/services/stock.service';
import { KindSegments } from './KindSegments';
import { ScanToOpenButton } from './ScanToOpenButton';
import { StockRow } from './StockRow';

export function StockListScreen({
  route,
}: ListScreenProps<'StockList'>): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const search = useSearch();
  const [filter, setFilter] = useState(route.params ?? {});
  const { kind = 'device', status, product } = filter;
  const units = useList(stockService.listUnits, {
    kind,
    status,
    productId: product?.id,
    q: search.query,
  });
  const foundAmong = units.data?.foundAmong;
  const statuses = UNIT_STATUSES.filter(value =>
    canHaveStatus(kind, value),
  ).map(value => ({
    value,
    label: t(`unitStatus.${value}`),
  }));

  function showKind(next: UnitKind): void {
    const keepsStatus = status && canHaveStatus(next, status);
    setFilter({ kind: next, status: keepsStatus ? status : undefined });
  }

  const header = (
    <Column gap="tight">
      {!product && <KindSegments value={kind} onChange={showKind} />}
      <Chips
        options={[{ value: undefined, label: t('stock.all') }, ...statuses]}
        value={status}
        onChange={next => setFilter({ ...filter, status: next })}
      />
      {foundAmong && (
        <Notice
          tone="neutral"
          title={t('stock.list.foundElsewhere', { context: foundAmong })}
          control={
            <Button
              label={t('stock.list.show')}
              look="outline"
              isCompact
              onPress={() => setFilter({ kind: foundAmong })}
            />
          }
        />
      )}
    </Column>
  );

  return (
    <Screen>
      <Header
        title={product?.name ?? t('stock.title')}
        subtitle={
          units.data
            ? t('stock.list.onShelf', {
                context: kind,
                count: units.data.inStockCount,
              })
            : t('stock.units', { context: kind })
        }
        actions={
          <>
            {!product && (
              <IconButton
                label={t('stock.levels.title')}
                icon={Gauge}
                tone="glass"
                onPress={() => stack.push('StockLevels')}
              />
            )}
            <ScanToOpenButton />
          </>
        }
      >
        <SearchBox search={search} hint={t('stock.list.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={units.savedAt} />
      <PagedList
        list={units}
        layout="rows"
        header={header}
        renderItem={unit => <StockRow unit={unit} />}
        searched={search.query}
        empty={{
          icon: RECORD_ICONS[kind],
          title: t(status ? 'stock.list.noneWithStatus' : 'stock.list.empty', {
            context: kind,
          }),
          message: t(
            status
              ? 'stock.list.noneWithStatusMessage'
              : 'stock.list.emptyMessage',
          ),
        }}
        add={
          can('stock.receive') && {
            label: t('stock.receiveUnits', { context: kind }),
            onPress: () => stack.push('Receive', { kind }),
          }
        }
      />
    </Screen>
  );
}
