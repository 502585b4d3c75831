import type {StaffLogin} from '@stampwell/domain';
import {useState} from 'react';
import {View} from 'react-native';
import {TaskError} from '../../../components/common/TaskError';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {MenuItem} from '../../../components/ui/MenuItem';
import {useAsyncTask} from '../../../hooks/useAsyncTask';
import {useMutation} from '../../../hooks/useMutation';
import {useApi} from '../../../store/context';
import {ChangePinSheet} from './ChangePinSheet';
import {ConfirmChangeDialog} from './ConfirmChangeDialog';
import type {Credentials} from './CredentialsSheet';
import {RenameLoginSheet} from './RenameLoginSheet';

type Step = 'menu' | 'change_pin' | 'rename' | 'switch_off';

interface LoginEditorProps {
  login: StaffLogin;
  onPinChanged(credentials: Credentials): void;
  onClose(): void;
}

/** A login's menu, and the sheet or dialog that each of its items opens. */
export function LoginEditor({login, onPinChanged, onClose}: LoginEditorProps) {
  const {staff} = useApi();
  const updateLogin = useMutation(staff.updateLogin);
  const unlockLogin = useMutation(staff.unlockLogin);
  const task = useAsyncTask();
  const [step, setStep] = useState<Step>('menu');
  const params = {id: login.id};

  function setActive(active: boolean) {
    return updateLogin.run({params, body: {active}});
  }

  if (step === 'change_pin') {
    return (
      <ChangePinSheet login={login} onSaved={onPinChanged} onClose={onClose} />
    );
  }
  if (step === 'rename') {
    return <RenameLoginSheet login={login} onClose={onClose} />;
  }
  if (step === 'switch_off') {
    return (
      <ConfirmChangeDialog
        title="Switch this login off?"
        message={`${login.name} is signed out of every phone at once. Their entries stay in the history.`}
        confirmLabel="Switch off"
        applyChange={() => setActive(false)}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet isVisible title={login.name} onClose={onClose}>
      <View>
        <MenuItem
          icon="dialpad"
          label="Change PIN"
          onPress={() => setStep('change_pin')}
        />
        <MenuItem
          icon="pencil-outline"
          label="Rename"
          onPress={() => setStep('rename')}
        />
        {login.active && (
          <MenuItem
            icon="power"
            isDestructive
            label="Switch off"
            onPress={() => setStep('switch_off')}
          />
        )}
      </View>
      <TaskError task={task} />
      {login.lockedUntil !== null && (
        <Button
          label="Unlock now"
          icon="lock-open-variant-outline"
          isLoading={unlockLogin.isPending}
          onPress={() =>
            task.run(() => unlockLogin.run({params}).then(onClose))
          }
        />
      )}
      {!login.active && (
        <Button
          label="Switch on"
          icon="power"
          isLoading={updateLogin.isPending}
          onPress={() => task.run(() => setActive(true).then(onClose))}
        />
      )}
    </BottomSheet>
  );
}
