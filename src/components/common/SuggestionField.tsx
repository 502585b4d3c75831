import {type FieldValues, useController} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {ChoiceChips} from '../ui/ChoiceChips';
import {FormField, type FormFieldProps} from './FormField';

interface SuggestionFieldProps<
  Input extends FieldValues,
  Output,
> extends FormFieldProps<Input, Output> {
  suggestions: readonly string[];
}

/** A `FormField` whose usual values take one tap. */
export function SuggestionField<Input extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps<Input, Output>) {
  const {control, name, label, readOnly} = fieldProps;
  const {field} = useController({control, name});
  // A suggestion would overwrite typed text, so none is offered while there is some.
  const hasTypedText = field.value && !suggestions.includes(field.value);

  function selectSuggestion(suggestion: string) {
    Keyboard.dismiss();
    field.onChange(suggestion);
  }

  return (
    <>
      <FormField {...fieldProps} />
      {!hasTypedText && !readOnly && (
        <ChoiceChips
          label={`Suggestions for ${label}`}
          options={suggestions}
          value={field.value}
          onChange={selectSuggestion}
        />
      )}
    </>
  );
}
