import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();
