import type {ReactNode} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';
import {FormError} from '../../../components/common/FormError';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  control: Control<Input, unknown, Output>;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  submitLabel,
  control,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>) {
  const {isDirty, isSubmitting} = useFormState({control});
  return (
    <BottomSheet
      isVisible
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}>
      {children}
      <FormError control={control} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
    </BottomSheet>
  );
}
