import {authEndpoints} from '@stampwell/domain';
import {FormError} from '../../../components/common/FormError';
import {FormField} from '../../../components/common/FormField';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useMutation} from '../../../hooks/useMutation';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useApi} from '../../../store/context';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({defaultEmail, onCodeSent}: EmailFormProps) {
  const requestCode = useMutation(useApi().auth.requestEmailCode);
  const {control, formState, submit} = useSchemaForm({
    schema: authEndpoints.requestEmailCode.body,
    defaultValues: {email: defaultEmail},
    async onSubmit(body) {
      await requestCode.run({body});
      onCodeSent(body.email);
    },
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email address"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label="Send me a code"
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        For owners and managers. Use the same address as on the website.
      </AppText>
    </>
  );
}
