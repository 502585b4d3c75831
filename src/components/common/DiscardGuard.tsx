import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Dialog} from '../ui/Dialog';
import {DISCARD_PROMPT} from '../ui/discardPrompt';

interface DiscardGuardProps {
  /** Usually `isDirty && !isSubmitting`, so that a submit handler can leave the screen. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left by its back arrow, a swipe or Android's back button. */
export function DiscardGuard({hasUnsavedChanges}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      {...DISCARD_PROMPT}
      isVisible={blockedAction !== undefined}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
