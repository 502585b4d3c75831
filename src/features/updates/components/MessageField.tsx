import {
  countCharacters,
  formatQuantity,
  MAX_UPDATE_LENGTH,
  type UpdateInput,
} from '@stampwell/domain';
import {type Control, useController} from 'react-hook-form';
import {TextField} from '../../../components/ui/TextField';

interface MessageFieldProps {
  control: Control<UpdateInput>;
  readOnly: boolean;
}

/** Has no `maxLength`, which counts an emoji as several characters and truncates pasted text. */
export function MessageField({control, readOnly}: MessageFieldProps) {
  const {field, fieldState} = useController({control, name: 'text'});
  const characterCount = countCharacters(field.value.trim());
  const excessCount = characterCount - MAX_UPDATE_LENGTH;

  return (
    <TextField
      ref={field.ref}
      label="Message"
      placeholder="What is new?"
      multiline
      // An update has no line breaks, so the return key closes the keyboard.
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      readOnly={readOnly}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      hint={`${characterCount} of ${MAX_UPDATE_LENGTH} characters`}
      error={
        excessCount > 0
          ? `${formatQuantity(excessCount, 'character')} over the limit of ${MAX_UPDATE_LENGTH}.`
          : fieldState.error?.message
      }
    />
  );
}
