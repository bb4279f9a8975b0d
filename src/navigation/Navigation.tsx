import type { InitialState, NavigationState } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useStoreState } from '@/store/hooks';
import { AccessNavigator } from './AccessNavigator';
import { SignedInNavigator } from './SignedInNavigator';

export function Navigation(): ReactElement {
  const personId = useStoreState(state => state.session.person?.staff.id);
  return <PersonalNavigation key={personId} />;
}

/** Remembers where one person was, to return them there after an expired sign-in. */
function PersonalNavigation(): ReactElement {
  const place = useRef<InitialState>(undefined);
  const company = useStoreState(state => state.session.company);
  const person = useStoreState(
    state => state.session.token && state.session.person,
  );
  if (!company || !person || person.staff.mustChangePassword) {
    return <AccessNavigator />;
  }
  return (
    <SignedInNavigator
      company={company}
      person={person}
      startAt={place.current}
      onMove={state => {
        place.current = state && withoutScanner(state);
      }}
    />
  );
}

/** The scanner answers to the field that opened it, which a new sign-in mounts afresh. */
function withoutScanner(state: NavigationState): InitialState {
  const routes = state.routes.filter(route => route.name !== 'Scanner');
  return { routes, index: routes.length - 1 };
}
