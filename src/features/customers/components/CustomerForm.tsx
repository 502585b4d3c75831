import {useNavigation} from '@react-navigation/native';
import {type CustomerInput, defineCustomerForm} from '@stampwell/domain';
import {Controller} from 'react-hook-form';
import type * as z from 'zod';
import {DiscardGuard} from '../../../components/common/DiscardGuard';
import {FormError} from '../../../components/common/FormError';
import {FormField} from '../../../components/common/FormField';
import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {StaleBanner} from '../../../components/common/StaleBanner';
import {Button} from '../../../components/ui/Button';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useBrand} from '../../../store/context';
import {BirthdayField} from './BirthdayField';

interface CustomerFormProps {
  title: string;
  defaultValues: z.input<ReturnType<typeof defineCustomerForm>>;
  /** Whatever it throws is shown in the form. */
  onSubmit(input: CustomerInput): Promise<void>;
}

/** The whole screen that adds or edits a customer. */
export function CustomerForm({
  title,
  defaultValues,
  onSubmit,
}: CustomerFormProps) {
  const navigation = useNavigation();
  const {country} = useBrand();
  const {control, formState, setFocus, submit} = useSchemaForm({
    schema: defineCustomerForm(country),
    defaultValues,
    onSubmit,
  });
  const {isDirty, isSubmitting} = formState;

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          <FormError control={control} />
          <Button label="Save" isLoading={isSubmitting} onPress={submit} />
        </>
      }>
      <StaleBanner />
      <ScrollContent>
        <FormField
          control={control}
          name="name"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('mobile')}
        />
        <FormField
          control={control}
          name="mobile"
          label="Mobile"
          icon="cellphone"
          hint="For another country, start with + and its code."
          inputMode="tel"
          autoComplete="off"
        />
        <FormField
          control={control}
          name="email"
          label="Email (optional)"
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthday"
          render={({field, fieldState}) => (
            <BirthdayField
              ref={field.ref}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
