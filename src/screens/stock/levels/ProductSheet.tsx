import { productSchema } from '@installbay/domain/stock/schemas';
import type { Product } from '@installbay/domain/stock/types';
import { toPlainText } from '@installbay/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, SwitchRow, TextField } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { stockService } from '@/services/stock.service';

interface Props {
  product: Product;
  onClose(): void;
}

/** Anything but digits is left as text, for the schema to refuse: `1.000` must not become 1. */
function readWholeNumber(typed: string): number | string {
  const text = toPlainText(typed).replace(/\s/g, '');
  return /^\d+$/.test(text) ? Number(text) : text;
}

export function ProductSheet({ product, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { id, kind, name } = product;
  const form = useForm({
    draftName: `product/${id}`,
    initialValues: { name, minimum: String(product.minimum), merge: false },
    schema: productSchema,
    toInput: values => ({
      ...values,
      minimum: readWholeNumber(values.minimum),
    }),
    endpoint: stockService.editProduct,
    toRequest: input => ({ id, ...input }),
    onSaved(saved) {
      onClose();
      toast(t('stock.levels.saved', { name: saved.name }));
    },
  });
  const { failure, values } = form;
  const isNameTaken =
    failure?.kind === 'refused' && failure.code === 'productExists';
  return (
    <ConfirmSheet
      title={name}
      confirm={{ label: t('common.save'), onPress: form.submit }}
      save={{ ...form, failure: isNameTaken ? null : failure }}
      onClose={onClose}
    >
      <TextField
        label={t('stock.levels.minimum')}
        hint={t('stock.levels.minimumHint')}
        keyboard="digits"
        selectTextOnFocus
        {...form.field('minimum')}
      />
      <TextField
        label={t('stock.product', { context: kind })}
        keyboard="name"
        {...form.field('name')}
        onChange={typed => form.change({ name: typed, merge: false })}
      />
      {(isNameTaken || values.merge) && (
        <SwitchRow
          label={t('stock.levels.merge')}
          hint={t('stock.levels.mergeHint', { from: name, to: values.name })}
          {...form.field('merge')}
        />
      )}
    </ConfirmSheet>
  );
}
