import {TextField} from '../forms/TextField';

export function NameField() {
  return (
    <TextField
      name="name"
      label="Name"
      autoComplete="name"
      dir="auto"
      required
    />
  );
}
