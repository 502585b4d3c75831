import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {
  FormField,
  type FormFieldProps,
} from '../../../../components/common/FormField';
import {Button} from '../../../../components/ui/Button';

/** A `FormField` with a number pad, and a switch to letters for an imported code such as A-1001. */
export function CardCodeField<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
) {
  const [selectedMode, setSelectedMode] = useState<'tel' | 'text'>();
  const inputMode = selectedMode ?? 'tel';

  return (
    <FormField
      // iOS keeps the keyboard of a focused input, so a new mode mounts a new input.
      key={inputMode}
      {...fieldProps}
      inputMode={inputMode}
      autoFocus={selectedMode !== undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      labelAction={
        <Button
          label={inputMode === 'tel' ? 'Type letters' : 'Type digits'}
          variant="text"
          onPress={() => setSelectedMode(inputMode === 'tel' ? 'text' : 'tel')}
        />
      }
    />
  );
}
