import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaveProgress } from '@/hooks/useSave';
import { Button, type Action } from '../buttons/Button';
import { SaveProblem } from '../feedback/SaveProblem';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirm: Action;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The save or the form that confirming starts, to show its progress and its failure. */
  save?: SaveProgress;
  onClose(): void;
  /** What will change, or the fields of a short form. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel,
  isDestructive,
  save,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {save && <SaveProblem failure={save.failure} onRetry={confirm.onPress} />}
      <Row align="stretch">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          look="outline"
          onPress={onClose}
        />
        <Button
          {...confirm}
          look={isDestructive ? 'danger' : 'accent'}
          grows
          isBusy={save?.isSaving}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
