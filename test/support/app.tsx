import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Config } from '@/config';
import { Root } from '@/Root';
import { createStore } from '@/store';
import { loadStoredState } from '@/store/persistence';
import { clockCompared, companyChosen, signedIn } from '@/store/session.slice';
import { fakePhone, type FakePhone } from '../fakes/fakePhone';
import {
  startCompanyOn,
  type CompanyOptions,
  type TestCompany,
  type TestPerson,
} from './company';
import { startRemoteHost } from './host/remoteHost';

const SCREEN = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 20, left: 0 },
};

let host: ReturnType<typeof startRemoteHost>;

beforeAll(() => {
  host = startRemoteHost();
  return host.open();
});
afterAll(() => host.close());

/** For app tests: an empty company with one admin, served by another process. */
export function startCompany(options?: CompanyOptions) {
  return startCompanyOn(host, options);
}

interface LaunchOptions {
  phone?: FakePhone;
  config?: Partial<Config>;
}

/** Opens the real app with whatever the phone has stored. */
export async function launchApp(
  company: TestCompany,
  { phone = fakePhone(), config }: LaunchOptions = {},
) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN}>
      <Root
        config={{ ...configFor(company), ...config }}
        platform={phone.platform}
      />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return phone;
}

/** Opens the app on a phone where this person signed in earlier. */
export async function launchAs(
  company: TestCompany,
  person: TestPerson,
  { phone = fakePhone(), config }: LaunchOptions = {},
) {
  const onPhone = await company.signInAgain(person);
  const { staff, role, now } = await onPhone.read('/auth/me');
  const store = createStore(
    { config: configFor(company), platform: phone.platform },
    await loadStoredState(phone.platform),
  );
  store.dispatch(companyChosen(company.settings));
  store.dispatch(signedIn({ person: { staff, role }, token: onPhone.token }));
  store.dispatch(clockCompared(Date.parse(now) - Date.now()));
  return launchApp(company, { phone, config });
}

export function restartApp(company: TestCompany, phone: FakePhone) {
  screen.unmount();
  return launchApp(company, { phone });
}

function configFor({ registryUrl }: TestCompany): Config {
  return {
    registryUrl,
    demoUrl: 'https://installbay.example/demo',
    salesUrl: 'https://installbay.example/sales',
    trackingAppUrl: 'https://installbay.example/track',
    appVersion: '1.0.0',
    requestTimeoutMilliseconds: 15_000,
  };
}

/** The open sheet, or else the screen: all that a person can reach. */
export function onTop() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

/** Taps the first control with this name, once it is there. */
export async function tap(name: string | RegExp) {
  const [control] = await waitFor(() =>
    onTop().getAllByRole(/^(button|tab|radio|switch|checkbox)$/, {
      name,
      disabled: false,
    }),
  );
  await act(async () => fireEvent.press(control));
}

export async function fill(label: string, text: string) {
  const inputs = await waitFor(() => onTop().getAllByLabelText(label));
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}

export async function signInAs(person: TestPerson) {
  await fill('Email', person.staff.email);
  await fill('Password', person.password);
  await tap('Sign in');
}
