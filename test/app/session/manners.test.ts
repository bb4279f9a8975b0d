import { act, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { fill, onTop, tap } from '../../support/app';
import { technicianAtHome } from '../../support/onPhone';

afterEach(() => jest.restoreAllMocks());

describe('Android’s Back', () => {
  test('closes a sheet, then the screen, and only then the app', async () => {
    const { phone } = await technicianAtHome();
    await tap(/Next job/);
    await tap('More actions');

    await phone.pressBack();
    expect(onTop().getByText('Complete install')).toBeVisible();
    await phone.pressBack();
    expect(screen.getByText(/Next job/)).toBeVisible();
    expect(phone.hasLeftApp).toBe(false);
    await phone.pressBack();
    expect(phone.hasLeftApp).toBe(true);
  });

  test('asks before typed work is lost', async () => {
    const { phone } = await technicianAtHome();
    await tap(/Next job/);
    await fill('Notes', 'Behind the glove box');

    await phone.pressBack();

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

test.each([
  [
    'a field that it hides is scrolled into view, with room for its error',
    { top: 500, height: 48 },
    [312],
  ],
  [
    'a field that is still in view stays where it is',
    { top: 100, height: 48 },
    [],
  ],
  [
    'a field taller than the room left keeps its top in view',
    { top: 500, height: 280 },
    [500],
  ],
])('when the keyboard leaves 300 points, %s', async (_name, field, scrolls) => {
  await technicianAtHome();
  await tap(/Next job/);
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const { scrollTo, getNativeScrollRef } = form.instance;
  scrollTo.mockClear();
  getNativeScrollRef.mockReturnValue({});
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_frame, answer) => answer(0, field.top, 300, field.height),
  });

  act(() => form.props.onLayout({ nativeEvent: { layout: { height: 300 } } }));

  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(scrolls);
});
