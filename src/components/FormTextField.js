import { useController } from 'react-hook-form';

import { TextField } from './TextField';
import { useLocale } from '../context/useLocale';

/** A TextField bound to a react-hook-form field whose schema's messages are translation keys. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const { t } = useLocale();
  const {
    field: { onChange, name: _name, ...fieldProps },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      onChangeText={onChange}
      errorMessage={fieldState.error && t(fieldState.error.message)}
      {...textFieldProps}
    />
  );
}
