import { reasonSchema, type ReasonInput } from '@installbay/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/hooks/useForm';
import type { WriteEndpoint } from '@/hooks/useSave';
import { TextField } from '../inputs/TextField';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface Props<Result> extends Omit<ConfirmSheetProps, 'confirm' | 'save'> {
  id: string;
  endpoint: WriteEndpoint<Result, ReasonInput & { id: string }>;
  confirmLabel: string;
  onSaved(result: Result): void;
}

/** A step that must be explained: cancel, undo, void or reverse. */
export function ReasonSheet<Result>({
  id,
  endpoint,
  confirmLabel,
  onSaved,
  children,
  ...sheet
}: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    draftName: `${endpoint.name}/${id}`,
    initialValues: { reason: '' },
    schema: reasonSchema,
    endpoint,
    toRequest: input => ({ id, ...input }),
    onSaved(result) {
      sheet.onClose();
      onSaved(result);
    },
  });
  return (
    <ConfirmSheet
      isDestructive
      // "Cancel" would stand beside "Cancel job".
      cancelLabel={t('common.back')}
      {...sheet}
      save={form}
      confirm={{ label: confirmLabel, onPress: form.submit }}
    >
      {children}
      <TextField
        label={t('common.reason')}
        multiline
        {...form.field('reason')}
      />
    </ConfirmSheet>
  );
}
