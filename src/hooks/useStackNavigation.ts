import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../navigation/types';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
