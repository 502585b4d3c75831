import {NavigationContainer} from '@react-navigation/native';
import type {StackNavigationOptions} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSession} from '../store/context';
import {colors} from '../theme';
import {counterRoutes} from './counterRoutes';
import {managerRoutes} from './managerRoutes';
import {Stack} from './stack';

/** Mounts only the routes that the session's role may open. The first is its home. */
export function SignedInStack() {
  const {role} = useSession();
  const prefersReducedMotion = useReducedMotion();
  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    animation: prefersReducedMotion ? 'none' : 'slide_from_right',
    cardStyle: styles.card,
  };

  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={screenOptions}>
        {role !== 'staff' && managerRoutes}
        {counterRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, backgroundColor: colors.page},
});
