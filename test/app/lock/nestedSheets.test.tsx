import { createWording } from '@installbay/domain/wording';
import { render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CoverContext } from '@/components/layout/Coverable';
import { Sheet } from '@/components/modals/Sheet';

const INSETS = { top: 44, right: 0, bottom: 20, left: 0 };
const { i18next } = createWording({
  locale: 'en',
  currency: 'KES',
  timeZone: 'UTC',
});

function TwoSheets({ cover }) {
  return (
    <I18nextProvider i18n={i18next}>
      <SafeAreaInsetsContext value={INSETS}>
        <CoverContext value={cover}>
          <Sheet title="Outer" onClose={() => {}}>
            <Sheet title="Inner" onClose={() => {}}>
              <Text>Private</Text>
            </Sheet>
          </Sheet>
        </CoverContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

test('a sheet opened from another is covered in its own window, and stays mounted', () => {
  render(<TwoSheets cover={null} />);
  const content = screen.getByText('Private');

  screen.rerender(<TwoSheets cover={<Text>Locked</Text>} />);

  const inner = within(screen.UNSAFE_getAllByType(Modal).at(-1));
  expect(
    inner.getByText('Locked', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(content).toBeOnTheScreen();
  expect(content).not.toBeVisible();
});
