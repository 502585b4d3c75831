import {createStackNavigator} from '@react-navigation/stack';
import type {StackRoutes} from './types';

export const Stack = createStackNavigator<StackRoutes>();
