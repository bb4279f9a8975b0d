import { LIMITS } from '@installbay/domain/limits';
import type { UnitKind } from '@installbay/domain/stock/types';
import { nameKey } from '@installbay/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Column, TextField } from '@/components';
import type { FieldBinding } from '@/hooks/useForm';
import { useList } from '@/hooks/useList';
import { useSearch } from '@/hooks/useSearch';
import { stockService } from '@/services/stock.service';

/** A model or operator: tap one that is in use, or type a new one. It fits inside a sheet. */
export function ProductField({
  kind,
  value,
  error,
  onChange,
}: FieldBinding<string> & { kind: UnitKind }): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const products = useList(stockService.listProducts, {
    kind,
    q: search.query,
  });
  const names = products.items.map(product => product.name);
  const picked = names.find(name => nameKey(name) === nameKey(value));
  const isNew = products.data && search.query === value.trim() && !picked;
  return (
    <Column gap="small">
      <TextField
        label={t('stock.product', { context: kind })}
        placeholder={t('stock.productPlaceholder', { context: kind })}
        hint={isNew ? t('stock.productIsNew', { context: kind }) : undefined}
        keyboard="name"
        maxLength={LIMITS.nameLength}
        value={value}
        error={error}
        onChange={typed => {
          search.onChange(typed);
          onChange(typed);
        }}
      />
      {names.length > 0 && (
        <Chips
          options={names.map(name => ({ value: name, label: name }))}
          value={picked ?? ''}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
