import type { Instant } from '@installbay/domain/days';
import type { ReactElement, ReactNode } from 'react';
import type { FormControls } from '@/hooks/useForm';
import { Button, type Action } from '../buttons/Button';
import { SavedDataBanner } from '../feedback/SavedDataBanner';
import { FormProblem } from '../feedback/SaveProblem';
import { Header, type HeaderProps } from '../headers/Header';
import { Body } from '../layout/Body';
import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { DiscardGuard } from './DiscardGuard';

interface Props extends Pick<
  HeaderProps,
  'title' | 'subtitle' | 'exit' | 'actions'
> {
  form: FormControls;
  submit: Omit<Action, 'onPress'>;
  /** A step that matters more than saving. It takes the gold button. */
  mainAction?: Action;
  /** From the read of the record that is being edited. */
  savedAt?: Instant | null;
  children: ReactNode;
}

export function FormScreen({
  form,
  submit,
  mainAction,
  savedAt = null,
  children,
  ...header
}: Props): ReactElement {
  return (
    <Screen>
      <Header exit="close" {...header} />
      {savedAt && <SavedDataBanner savedAt={savedAt} />}
      <Body>{children}</Body>
      <Footer notice={<FormProblem form={form} />}>
        <Button
          {...submit}
          look={mainAction ? 'outline' : 'accent'}
          grows={!mainAction}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
        {mainAction && (
          <Button {...mainAction} grows isDisabled={form.isSaving} />
        )}
      </Footer>
      <DiscardGuard form={form} />
    </Screen>
  );
}
