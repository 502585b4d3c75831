import {authEndpoints} from '@stampwell/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FormError} from '../../../components/common/FormError';
import {FormField} from '../../../components/common/FormField';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/Notice';
import {useMutation} from '../../../hooks/useMutation';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useApi, useSessionStore} from '../../../store/context';

interface EmailCodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function EmailCodeForm({email, onChangeEmail}: EmailCodeFormProps) {
  const signInMember = useSessionStore(state => state.signInMember);
  const requestCode = useMutation(useApi().auth.requestEmailCode);
  const [isResent, setIsResent] = useState(false);
  const {control, formState, reset, submit, showError} = useSchemaForm({
    schema: authEndpoints.verifyEmailCode.body,
    defaultValues: {email, code: ''},
    onSubmit: signInMember,
  });

  async function resendCode() {
    setIsResent(false);
    try {
      await requestCode.run({body: {email}});
      reset();
      setIsResent(true);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <AppText color="textMuted">
        If <AppText variant="bodyBold">{email}</AppText> belongs to an owner or
        manager, a code is on its way. It works for ten minutes.
      </AppText>
      <FormField
        control={control}
        name="code"
        label="Six-digit code"
        icon="shield-key-outline"
        isCode
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      {isResent && !formState.isSubmitted && (
        <Notice tone="success" title="A new code is on its way." />
      )}
      <Button
        label="Sign in"
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
      <View style={styles.links}>
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
        <Button
          label="Send a new code"
          variant="text"
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
