import {staffEndpoints} from '@stampwell/domain';
import {useState} from 'react';
import {FormField} from '../../../components/common/FormField';
import {useMutation} from '../../../hooks/useMutation';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useApi} from '../../../store/context';
import {generatePin} from '../generatePin';
import type {Credentials} from './CredentialsSheet';
import {FormSheet} from './FormSheet';
import {PinField} from './PinField';

interface AddLoginSheetProps {
  onSaved(credentials: Credentials): void;
  onClose(): void;
}

export function AddLoginSheet({onSaved, onClose}: AddLoginSheetProps) {
  const createLogin = useMutation(useApi().staff.createLogin);
  const [suggestedPin] = useState(generatePin);
  const {control, setFocus, submit} = useSchemaForm({
    schema: staffEndpoints.createLogin.body,
    defaultValues: {name: '', pin: suggestedPin},
    async onSubmit(body) {
      await createLogin.run({body});
      onSaved(body);
    },
  });

  return (
    <FormSheet
      title="Add a login"
      submitLabel="Add login"
      control={control}
      onSubmit={submit}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        icon="account-outline"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('pin')}
      />
      <PinField control={control} name="pin" label="PIN" />
    </FormSheet>
  );
}
