import {staffEndpoints, type StaffLogin} from '@stampwell/domain';
import {FormField} from '../../../components/common/FormField';
import {useMutation} from '../../../hooks/useMutation';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useApi} from '../../../store/context';
import {FormSheet} from './FormSheet';

interface RenameLoginSheetProps {
  login: StaffLogin;
  onClose(): void;
}

export function RenameLoginSheet({login, onClose}: RenameLoginSheetProps) {
  const updateLogin = useMutation(useApi().staff.updateLogin);
  const {control, submit} = useSchemaForm({
    schema: staffEndpoints.updateLogin.body,
    defaultValues: {name: login.name},
    async onSubmit(body) {
      await updateLogin.run({params: {id: login.id}, body});
      onClose();
    },
  });

  return (
    <FormSheet
      title="Rename login"
      submitLabel="Save name"
      control={control}
      onSubmit={submit}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Past entries show the new name too. For a new person, add a login."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
