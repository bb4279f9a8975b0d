import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from './types';

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export function useStack(): StackNavigation {
  return useNavigation<StackNavigation>();
}
