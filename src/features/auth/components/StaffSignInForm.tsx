import {authEndpoints, Refusal} from '@stampwell/domain';
import {FormError} from '../../../components/common/FormError';
import {FormField} from '../../../components/common/FormField';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSessionStore} from '../../../store/context';
import {describeSignInError} from '../describeSignInError';

export function StaffSignInForm() {
  const brandCode = useSessionStore(state => state.brandCode);
  const signInStaff = useSessionStore(state => state.signInStaff);
  const {control, formState, setError, setFocus, setValue, submit} =
    useSchemaForm({
      schema: authEndpoints.signInStaff.body,
      defaultValues: {brandCode: brandCode ?? '', pin: ''},
      async onSubmit(credentials): Promise<void> {
        try {
          await signInStaff(credentials);
        } catch (error) {
          // Sending a refused PIN again would count towards the lockout.
          if (error instanceof Refusal) setValue('pin', '');
          setError('root', {message: describeSignInError(error)});
        }
      },
    });

  return (
    <>
      <FormField
        control={control}
        name="brandCode"
        label="Brand code"
        icon="storefront-outline"
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('pin')}
      />
      <FormField
        control={control}
        name="pin"
        label="PIN"
        icon="lock-outline"
        isCode
        secureTextEntry
        inputMode="numeric"
        autoComplete="off"
        maxLength={6}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label="Open the counter"
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        The owner gives you the code and your PIN.
      </AppText>
    </>
  );
}
