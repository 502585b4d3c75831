import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/**
 * Makes Android's back button call `onBack` instead of leaving the route.
 * The route must set `gestureEnabled: false`, because the iOS back swipe is not intercepted.
 */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  // `usePreventRemove` would update the navigator's state on each scan.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        onBack();
      }),
    [navigation, onBack],
  );
}
