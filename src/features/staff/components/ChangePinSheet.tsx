import {staffEndpoints, type StaffLogin} from '@stampwell/domain';
import {useState} from 'react';
import {AppText} from '../../../components/ui/AppText';
import {useMutation} from '../../../hooks/useMutation';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useApi} from '../../../store/context';
import {generatePin} from '../generatePin';
import type {Credentials} from './CredentialsSheet';
import {FormSheet} from './FormSheet';
import {PinField} from './PinField';

const formSchema = staffEndpoints.updateLogin.body.pick({pin: true}).required();

interface ChangePinSheetProps {
  login: StaffLogin;
  onSaved(credentials: Credentials): void;
  onClose(): void;
}

export function ChangePinSheet({login, onSaved, onClose}: ChangePinSheetProps) {
  const {id, name} = login;
  const updateLogin = useMutation(useApi().staff.updateLogin);
  const [suggestedPin] = useState(generatePin);
  const {control, submit} = useSchemaForm({
    schema: formSchema,
    defaultValues: {pin: suggestedPin},
    async onSubmit({pin}) {
      await updateLogin.run({params: {id}, body: {pin}});
      onSaved({name, pin});
    },
  });

  return (
    <FormSheet
      title="Change PIN"
      submitLabel="Save PIN"
      control={control}
      onSubmit={submit}
      onClose={onClose}>
      <AppText color="textMuted">
        Saving signs {name} out of every phone.
      </AppText>
      <PinField control={control} name="pin" label="New PIN" />
    </FormSheet>
  );
}
