import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Control, FieldValues} from 'react-hook-form';
import {ActionNotice} from '../../../components/common/ActionNotice';
import {DiscardGuard} from '../../../components/common/DiscardGuard';
import {FormError} from '../../../components/common/FormError';
import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {StaleBanner} from '../../../components/common/StaleBanner';
import {Button} from '../../../components/ui/Button';
import type {ActionStatus} from '../../../hooks/useAction';

interface CorrectionLayoutProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** From `useCorrectionForm`. */
  form: {
    action: ActionStatus;
    isSaved: boolean;
    hasUnsavedChanges: boolean;
    fieldProps: {control: Control<Values, unknown, Output>};
    submit(): void;
  };
  children: ReactNode;
}

/** The screen of a correction: its fields, then any failure directly above its button. */
export function CorrectionLayout<Values extends FieldValues, Output>({
  title,
  subtitle,
  submitLabel,
  isDestructive,
  form: {action, isSaved, hasUnsavedChanges, fieldProps, submit},
  children,
}: CorrectionLayoutProps<Values, Output>) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={navigation.goBack}
      footer={
        <>
          <FormError control={fieldProps.control} />
          <ActionNotice action={action} />
          {action.failure?.status !== 'unconfirmed' && (
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={action.isPending || isSaved}
              onPress={submit}
            />
          )}
        </>
      }>
      <StaleBanner />
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
