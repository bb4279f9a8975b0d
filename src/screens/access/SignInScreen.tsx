import { signInSchema } from '@installbay/domain/staff/schemas';
import LogIn from 'lucide-react-native/icons/log-in';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  BrandScreen,
  Button,
  Card,
  Notice,
  PasswordField,
  SaveProblem,
  TextField,
} from '@/components';
import { useForm } from '@/hooks/useForm';
import { sessionService } from '@/services/session.service';
import { useStoreDispatch, useStoreState } from '@/store/hooks';
import { selectTriesLeft } from '@/store/lock.slice';
import { signedIn, signedOut } from '@/store/session.slice';
import { Masthead } from './Masthead';
import { SwitchCompany } from './SwitchCompany';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { company, person: lastPerson } = useStoreState(state => state.session);
  const isLockedOut = useStoreState(selectTriesLeft) === 0;
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: lastPerson?.staff.email ?? '', password: '' },
    schema: signInSchema,
    endpoint: sessionService.signIn,
    toRequest: input => input,
    onSaved({ staff, role, token }) {
      if (staff.id !== lastPerson?.staff.id) {
        // Takes the last person's drafts with it.
        dispatch(signedOut());
      }
      dispatch(signedIn({ person: { staff, role }, token }));
    },
  });

  return (
    <BrandScreen>
      <Masthead line={t('access.signInTo', { company: company?.name })} />
      <Card isRaised>
        {lastPerson && (
          <Notice
            tone="neutral"
            title={t(
              isLockedOut ? 'lock.tooManyTries' : 'refusals.notSignedIn',
            )}
            detail={t('access.workIsKept')}
          />
        )}
        <TextField
          {...form.field('email')}
          label={t('access.email')}
          keyboard="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          {...form.field('password')}
          ref={passwordInput}
          label={t('access.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          hint={t('access.forgotHint')}
        />
        <SaveProblem failure={form.failure} onRetry={form.submit} />
        <Button
          label={t('access.signIn')}
          icon={LogIn}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      </Card>
      <SwitchCompany look="button" />
    </BrandScreen>
  );
}
