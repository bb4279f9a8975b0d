import { holdLostByChange } from '@installbay/domain/stock/rules';
import { statusChangeSchema } from '@installbay/domain/stock/schemas';
import type { Unit, UnitStatus } from '@installbay/domain/stock/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice, RowGroup, TextField } from '@/components';
import { useForm } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { UnitChangeRow } from '@/screens/jobs/ChangeRows';
import { stockService } from '@/services/stock.service';

interface Props {
  unit: Unit;
  status: UnitStatus;
  onClose(): void;
}

export function StatusSheet({ unit, status, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({
    draftName: `status/${unit.id}/${status}`,
    initialValues: { status, note: '' },
    schema: statusChangeSchema,
    endpoint: stockService.changeUnitStatus,
    toRequest: change => ({ unit, ...change }),
    onSaved() {
      onClose();
      toast(t(`stock.moved.byHand.${status}`));
    },
  });
  const label = t(`stock.change.to.${status}`);
  const lostHold = holdLostByChange(unit);
  return (
    <ConfirmSheet
      title={label}
      confirm={{ label, onPress: form.submit }}
      save={form}
      onClose={onClose}
    >
      <RowGroup>
        <UnitChangeRow unit={unit} from={unit.status} to={status} />
      </RowGroup>
      {lostHold && (
        <Notice
          tone="accent"
          title={t('stock.change.losesHold', { job: lostHold.number })}
        />
      )}
      {unit.plate && (
        <Notice
          tone="neutral"
          title={t('stock.change.staysFitted', { plate: unit.plate })}
          detail={t('stock.change.tellOperator')}
        />
      )}
      <TextField
        label={t('stock.note')}
        placeholder={t('stock.change.notePlaceholder')}
        multiline
        {...form.field('note')}
      />
    </ConfirmSheet>
  );
}
