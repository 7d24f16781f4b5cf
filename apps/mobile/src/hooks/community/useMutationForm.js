import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form whose `submitForm` validates against `schema` and passes the values to `mutation`. */
export function useMutationForm(mutation, { schema, defaultValues, onSuccess }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submitForm = form.handleSubmit((values) => {
    // The keyboard's return key stays active while the button is disabled.
    if (!mutation.isPending) mutation.mutate(values, { onSuccess });
  });
  return { ...form, submitForm };
}
