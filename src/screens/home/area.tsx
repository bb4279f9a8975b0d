import type { Area } from '@/navigation/area';
import { Stack } from '@/navigation/Stack';
import { AllMatchesScreen } from './search/AllMatchesScreen';
import { SearchScreen } from './search/SearchScreen';

export const homeArea: Area = {
  screens: () => (
    <>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="AllMatches" component={AllMatchesScreen} />
    </>
  ),
  menu: [],
};
