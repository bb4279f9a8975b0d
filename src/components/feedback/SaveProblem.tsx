import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '@/hooks/useFailureText';
import type { FormControls } from '@/hooks/useForm';
import type { Failure } from '@/services/failure';
import { Button } from '../buttons/Button';
import { Notice } from './Notice';

interface Props {
  failure: Failure | null;
  onRetry(): void;
}

/** Why a save failed, with Retry where trying again can help. */
export function SaveProblem({ failure, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const describe = useFailureText();
  if (!failure) {
    return null;
  }
  if (failure.kind === 'refused') {
    return <Notice tone="danger" title={describe(failure)} />;
  }
  return (
    <Notice
      tone="danger"
      icon={CloudOff}
      title={describe(failure)}
      control={
        <Button
          label={t('common.retry')}
          look="outline"
          isCompact
          onPress={onRetry}
        />
      }
    />
  );
}

/** The same for a form, whose marked field may have scrolled out of sight. */
export function FormProblem({ form }: { form: FormControls }): ReactElement {
  const { t } = useTranslation();
  if (!form.failure && Object.keys(form.errors).length > 0) {
    return <Notice tone="danger" title={t('common.checkFields')} />;
  }
  return <SaveProblem failure={form.failure} onRetry={form.submit} />;
}
