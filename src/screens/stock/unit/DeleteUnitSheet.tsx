import type { Unit } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, RowGroup, UnitRow } from '@/components';
import { useSave } from '@/hooks/useSave';
import { useToast } from '@/hooks/useToast';
import { useStack } from '@/navigation/useStack';
import { stockService } from '@/services/stock.service';

interface Props {
  unit: Unit;
  onClose(): void;
}

export function DeleteUnitSheet({ unit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const save = useSave(stockService.deleteUnit, {
    onSaved() {
      onClose();
      stack.goBack();
      toast(t('stock.unit.deleted', { context: unit.kind }));
    },
  });
  return (
    <ConfirmSheet
      title={t('stock.unit.deleteTitle', { context: unit.kind })}
      message={t('stock.unit.deleteMessage')}
      confirm={{ label: t('common.delete'), onPress: () => save.run(unit) }}
      isDestructive
      save={save}
      onClose={onClose}
    >
      <RowGroup>
        <UnitRow unit={unit} />
      </RowGroup>
    </ConfirmSheet>
  );
}
