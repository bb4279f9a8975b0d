import {
  aliasOf,
  groupIdentifier,
  identifierOf,
  productOf,
  UNIT_FIELDS,
} from '@installbay/domain/stock/labels';
import { isCorrection, whyNotEdit } from '@installbay/domain/stock/rules';
import { UNIT_EDIT_SCHEMAS } from '@installbay/domain/stock/schemas';
import type { UnitDetail } from '@installbay/domain/stock/types';
import { digitsOf } from '@installbay/domain/text';
import type { Instant } from '@installbay/domain/days';
import type { FieldRefusals } from '@installbay/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  Notice,
  PendingScreen,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/types';
import { useStack } from '@/navigation/useStack';
import { stockService } from '@/services/stock.service';
import { ProductField } from '../ProductField';
import { AliasField, IdentifierField, unitValues } from '../UnitFields';

export function EditUnitScreen({
  route,
}: ScreenProps<'EditUnit'>): ReactElement {
  const { t } = useTranslation();
  const read = useRead(stockService.getUnit, route.params);
  const title = t('stock.unit.edit', { context: route.params.kind });
  if (!read.data) {
    return <PendingScreen title={title} read={read} />;
  }
  return <UnitForm title={title} unit={read.data} savedAt={read.savedAt} />;
}

interface Props {
  title: string;
  unit: UnitDetail;
  savedAt: Instant | null;
}

function UnitForm({ unit, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  const stack = useStack();
  const toast = useToast();
  const { kind } = unit;
  const fields = UNIT_FIELDS[kind];
  const form = useForm({
    draftName: `unit/${unit.id}`,
    initialValues: {
      ...unitValues(identifierOf(unit), productOf(unit), aliasOf(unit)),
      note: '',
    },
    schema: UNIT_EDIT_SCHEMAS[kind],
    refusalsOf(edit): FieldRefusals {
      const note = whyNotEdit(unit, edit);
      return note ? { note } : {};
    },
    endpoint: stockService.editUnit,
    toRequest: edit => ({ unit, edit }),
    onSaved() {
      stack.goBack();
      toast(t('stock.unit.saved', { context: kind }));
    },
  });
  const identifier = form.field(fields.identifier);
  return (
    <FormScreen
      {...screen}
      subtitle={groupIdentifier(identifierOf(unit))}
      form={form}
      submit={{ label: t('common.save') }}
    >
      <Card>
        <IdentifierField kind={kind} {...identifier} />
        {isCorrection(unit, digitsOf(identifier.value)) && (
          <>
            <Notice
              tone="accent"
              title={t('stock.unit.correctionTitle')}
              detail={t('stock.unit.correctionDetail')}
            />
            <TextField
              label={t('common.reason')}
              multiline
              {...form.field('note')}
            />
          </>
        )}
        <ProductField kind={kind} {...form.field(fields.product)} />
        <AliasField kind={kind} {...form.field(fields.alias)} />
      </Card>
    </FormScreen>
  );
}
