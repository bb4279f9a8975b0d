import { isLow } from '@installbay/domain/stock/rules';
import type { Product } from '@installbay/domain/stock/types';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  IconButton,
  PagedList,
  Pill,
  RECORD_ICONS,
  RecordRow,
  SavedDataBanner,
  Screen,
  SearchBox,
  Segments,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { stockService } from '@/services/stock.service';
import { dotted } from '@/utils/dotted';
import { ProductSheet } from './ProductSheet';

export function StockLevelsScreen({
  route,
  navigation,
}: ScreenProps<'StockLevels'>): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const search = useSearch();
  const [low, setLow] = useState(route.params?.onlyLow ?? false);
  const [edited, setEdited] = useState<Product | null>(null);
  const products = useList(stockService.listProducts, { low, q: search.query });
  const options = [
    { value: false, label: t('stock.all') },
    { value: true, label: t('stock.levels.runningLow') },
  ];
  return (
    <Screen>
      <Header title={t('stock.levels.title')}>
        <SearchBox search={search} hint={t('stock.levels.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={products.savedAt} />
      <PagedList
        list={products}
        layout="rows"
        header={<Segments options={options} value={low} onChange={setLow} />}
        renderItem={product => (
          <LevelRow product={product} onEdit={() => setEdited(product)} />
        )}
        searched={search.query}
        empty={{
          icon: Gauge,
          tone: low ? 'success' : 'accent',
          title: t(low ? 'stock.levels.noneLow' : 'stock.levels.empty'),
          message: t(
            low ? 'stock.levels.noneLowMessage' : 'stock.levels.emptyMessage',
          ),
        }}
        add={
          can('stock.receive') && {
            label: t('stock.receiveStock'),
            onPress: () => navigation.push('Receive'),
          }
        }
      />
      {edited && (
        <ProductSheet product={edited} onClose={() => setEdited(null)} />
      )}
    </Screen>
  );
}

function LevelRow({
  product,
  onEdit,
}: {
  product: Product;
  onEdit(): void;
}): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const { can } = useSession();
  const { id, kind, name, inStock, minimum } = product;
  return (
    <RecordRow
      icon={RECORD_ICONS[kind]}
      tone={isLow(product) ? 'accent' : 'neutral'}
      title={name}
      subtitle={dotted(
        t('stock.levels.inStock', { inStock }),
        t(minimum > 0 ? 'stock.levels.minimumOf' : 'stock.levels.noAlert', {
          minimum,
        }),
      )}
      trailing={
        isLow(product) && <Pill label={t('stock.levels.low')} tone="accent" />
      }
      control={
        can('stock.write') && (
          <IconButton
            label={t('stock.levels.edit', { name })}
            icon={Pencil}
            onPress={onEdit}
          />
        )
      }
      onPress={() =>
        stack.push('StockList', {
          kind,
          status: 'in_stock',
          product: { id, name },
        })
      }
    />
  );
}
