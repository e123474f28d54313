import { TextField } from '../../components/TextField';

import { useField } from './useField';

/** @param {object} props Also takes the props of TextField. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const { ref, value, error, onChange, onBlur } = useField(control, name);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
