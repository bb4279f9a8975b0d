import type { UnitKind } from '@installbay/domain/stock/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Header,
  PagedList,
  RECORD_ICONS,
  RecordRow,
  SavedDataBanner,
  Screen,
  SearchBox,
} from '@/components';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { stockService } from '@/services/stock.service';
import { KindSegments } from '../KindSegments';
import { NameProductSheet } from './NameProductSheet';

interface Props {
  kind: UnitKind;
  onKind(kind: UnitKind): void;
  onPick(product: string): void;
}

export function ProductStep({ kind, onKind, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const [isAdding, setIsAdding] = useState(false);
  const products = useList(stockService.listProducts, {
    kind,
    q: search.query,
  });
  const addLabel = t('stock.batch.addProduct', { context: kind });
  return (
    <Screen>
      <Header
        title={t('stock.receiveStock')}
        subtitle={t('stock.batch.whatCame')}
        exit="close"
      >
        <SearchBox search={search} hint={t('stock.levels.searchHint')} />
      </Header>
      <SavedDataBanner savedAt={products.savedAt} />
      <PagedList
        list={products}
        layout="rows"
        header={<KindSegments value={kind} onChange={onKind} />}
        sectionOf={() => t('stock.batch.pick', { context: kind })}
        renderItem={({ name, inStock }) => (
          <RecordRow
            icon={RECORD_ICONS[kind]}
            title={name}
            subtitle={t('stock.levels.inStock', { inStock })}
            onPress={() => onPick(name)}
          />
        )}
        searched={search.query}
        empty={{
          icon: RECORD_ICONS[kind],
          title: t('stock.batch.noProducts', { context: kind }),
          message: t('stock.batch.noProductsMessage'),
        }}
        add={{ label: addLabel, onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <NameProductSheet
          title={addLabel}
          kind={kind}
          initialName={search.text}
          onPick={onPick}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
