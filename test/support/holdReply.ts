import { act, fireEvent } from '@testing-library/react-native';
import axios from 'axios';
import { onTop } from './app';

/** Keeps the next real reply from a path on its way to the phone, until it is let through. */
export function holdReply(path: string) {
  let arrive: () => void;
  let release: () => void;
  const held = new Promise<void>(resolve => (arrive = resolve));
  const released = new Promise<void>(resolve => (release = resolve));
  const id = axios.interceptors.response.use(async reply => {
    if (reply.config.url.endsWith(path)) {
      axios.interceptors.response.eject(id);
      arrive();
      await released;
    }
    return reply;
  });
  return {
    held,
    async letThrough() {
      await held;
      await act(async () => release());
    },
  };
}

/** Unlike `tap`, this does not wait for the save that the button starts. */
export function tapAndGoOn(name: string) {
  return act(async () => {
    fireEvent.press(onTop().getByRole('button', { name }));
  });
}
