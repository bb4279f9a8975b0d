import { refusal } from '@installbay/domain/refusals';
import { passwordChangeSchema } from '@installbay/domain/staff/schemas';
import type { FieldRefusals } from '@installbay/domain/validation';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch } from '@/store/hooks';
import { personRefreshed } from '@/store/session.slice';

export interface PasswordValues {
  currentPassword: string;
  newPassword: string;
  repeatedPassword: string;
}

interface Options {
  asksForCurrent: boolean;
  onSaved?(): void;
}

export function usePasswordForm({
  asksForCurrent,
  onSaved,
}: Options): Form<PasswordValues> {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useStoreDispatch();
  return useForm({
    initialValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
    schema: passwordChangeSchema,
    toInput: values =>
      asksForCurrent ? values : { newPassword: values.newPassword },
    refusalsOf: ({ newPassword }, { repeatedPassword }): FieldRefusals =>
      repeatedPassword === newPassword
        ? {}
        : { repeatedPassword: refusal('passwordsDiffer') },
    endpoint: sessionService.changePassword,
    toRequest: change => change,
    onSaved({ staff, role }) {
      dispatch(personRefreshed({ staff, role }));
      toast(t('access.passwordSaved'));
      onSaved?.();
    },
  });
}
