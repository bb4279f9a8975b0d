import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBackdrop } from '../brand/Backdrops';
import { Body } from './Body';
import { Screen } from './Screen';

/** A whole screen of navy, for the steps that come before the company's data. */
export function BrandScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Screen background="brand">
      <BrandBackdrop />
      <View style={{ height: top }} />
      <Body>{children}</Body>
    </Screen>
  );
}
