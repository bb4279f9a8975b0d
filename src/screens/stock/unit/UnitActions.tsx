import { productOf } from '@installbay/domain/stock/labels';
import { nextStatuses, whyNotDelete } from '@installbay/domain/stock/rules';
import type { UnitDetail, UnitStatus } from '@installbay/domain/stock/types';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, IconButton, MenuButton } from '@/components';
import { useStack } from '@/navigation/useStack';
import { STATUS_MARKS } from '../useMovementLook';

/** The commonest changes are buttons, and the rest are in the menu. */
const CHANGES_IN_FOOTER = 2;
const WORKING_STATUSES: UnitStatus[] = ['in_stock', 'installed'];

export type UnitStep = UnitStatus | 'delete';

interface Props {
  unit: UnitDetail;
  onStep(step: UnitStep): void;
}

export function UnitHeaderActions({ unit, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const changes = nextStatuses(unit)
    .slice(CHANGES_IN_FOOTER)
    .map(status => ({
      label: t(`stock.change.to.${status}`),
      icon: STATUS_MARKS[status].icon,
      onPress: () => onStep(status),
    }));
  return (
    <>
      <IconButton
        label={t('common.edit')}
        icon={Pencil}
        tone="glass"
        onPress={() => stack.push('EditUnit', { kind: unit.kind, id: unit.id })}
      />
      <MenuButton
        title={productOf(unit)}
        actions={[
          ...changes,
          !whyNotDelete(unit) && {
            label: t('common.delete'),
            hint: t('stock.unit.deleteHint'),
            icon: Trash,
            isDestructive: true,
            onPress: () => onStep('delete'),
          },
        ]}
      />
    </>
  );
}

export function UnitFooter({ unit, onStep }: Props): ReactElement | null {
  const { t } = useTranslation();
  const statuses = nextStatuses(unit).slice(0, CHANGES_IN_FOOTER);
  if (statuses.length === 0) {
    return null;
  }
  return (
    <Footer>
      {statuses.map(status => (
        <Button
          key={status}
          label={t(`stock.change.to.${status}`)}
          look={WORKING_STATUSES.includes(status) ? 'accent' : 'outline'}
          grows
          onPress={() => onStep(status)}
        />
      ))}
    </Footer>
  );
}
