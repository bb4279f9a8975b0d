import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuButton, RECORD_ICONS } from '@/components';
import { NameProductSheet } from './NameProductSheet';
import type { BatchDraft } from './useBatch';

export interface BatchMenuProps {
  batch: BatchDraft;
  onDiscarded(): void;
}

export function BatchMenu({
  batch,
  onDiscarded,
}: BatchMenuProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'product' | 'discard' | null>(null);
  const changeLabel = t('stock.batch.changeProduct', { context: batch.kind });

  function discard(): void {
    batch.drop();
    onDiscarded();
  }

  return (
    <>
      <MenuButton
        title={batch.product}
        actions={[
          {
            label: changeLabel,
            icon: RECORD_ICONS[batch.kind],
            onPress: () => setSheet('product'),
          },
          {
            label: t('stock.batch.discard'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setSheet('discard'),
          },
        ]}
      />
      {sheet === 'product' && (
        <NameProductSheet
          title={changeLabel}
          kind={batch.kind}
          initialName={batch.product}
          onPick={product => batch.change({ product })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('stock.batch.discardTitle')}
          message={t('stock.batch.discardMessage')}
          confirm={{ label: t('common.discard'), onPress: discard }}
          isDestructive
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
