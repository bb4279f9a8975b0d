import { createWording } from '@installbay/domain/wording';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CoverContext } from '@/components/layout/Coverable';
import { Sheet } from '@/components/modals/Sheet';
import { toastShown, toastSlice } from '@/store/toast.slice';

const INSETS = { top: 44, right: 0, bottom: 20, left: 0 };
const HIDDEN_TOO = { includeHiddenElements: true };
const { i18next } = createWording({
  locale: 'en',
  currency: 'KES',
  timeZone: 'UTC',
});

function show(element) {
  const store = configureStore({ reducer: { toast: toastSlice.reducer } });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <I18nextProvider i18n={i18next}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </I18nextProvider>
    </Provider>
  );
  render(element, { wrapper });
  return store;
}

function topWindow() {
  return within(screen.UNSAFE_getAllByType(Modal).at(-1));
}

function TwoSheets({ cover }) {
  return (
    <CoverContext value={cover}>
      <Sheet title="Outer" onClose={() => {}}>
        <Sheet title="Inner" onClose={() => {}}>
          <Text>Private</Text>
        </Sheet>
      </Sheet>
    </CoverContext>
  );
}

test('a sheet opened from another is covered in its own window, and stays mounted', () => {
  show(<TwoSheets cover={null} />);
  const content = screen.getByText('Private');

  screen.rerender(<TwoSheets cover={<Text>Locked</Text>} />);

  expect(topWindow().getByText('Locked', HIDDEN_TOO)).toBeOnTheScreen();
  expect(content).toBeOnTheScreen();
  expect(content).not.toBeVisible();
});

test('a toast is drawn in the window of the top sheet', () => {
  const store = show(<TwoSheets cover={null} />);

  act(() => {
    store.dispatch(toastShown({ text: 'Saved', tone: 'success' }));
  });

  expect(topWindow().getByText('Saved', HIDDEN_TOO)).toBeOnTheScreen();
});

test.each([
  ['a long drag down closes a sheet', { translationY: 120, velocityY: 0 }, 1],
  ['a flick down closes a sheet', { translationY: 20, velocityY: 1500 }, 1],
  ['a short drag leaves a sheet open', { translationY: 20, velocityY: 0 }, 0],
])('%s', async (_name, end, closings) => {
  const onClose = jest.fn();
  show(<Sheet title="Choose" onClose={onClose} />);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...end },
    ]),
  );

  expect(onClose).toHaveBeenCalledTimes(closings);
});
