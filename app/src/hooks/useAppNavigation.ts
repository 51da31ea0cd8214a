import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AppParams } from '../types/navigation';

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<AppParams>>();
