import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Makes Android's back button call `onBack` instead of leaving the route. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });
}
