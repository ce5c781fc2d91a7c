import { useController } from 'react-hook-form';
import { DateField } from './DateField';

export function FormDateField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
