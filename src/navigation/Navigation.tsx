import type { ReactElement } from 'react';
import { useStoreState } from '@/store/hooks';
import { AccessNavigator } from './AccessNavigator';
import { SignedInNavigator } from './SignedInNavigator';

export function Navigation(): ReactElement {
  const company = useStoreState(state => state.session.company);
  const person = useStoreState(
    state => state.session.token && state.session.person,
  );
  if (!company || !person || person.staff.mustChangePassword) {
    return <AccessNavigator />;
  }
  return <SignedInNavigator company={company} person={person} />;
}
