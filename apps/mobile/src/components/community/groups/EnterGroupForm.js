import { z } from 'zod';

import { useOpenGroupWhenListed } from '../../../hooks/community/useGroups';
import { useMutationForm } from '../../../hooks/community/useMutationForm';
import { Button, FormTextField } from '../../ui';
import { MutationError } from '../MutationError';

/** A form of one field that creates or joins a group through `mutation`, then opens it on `tab`. */
export function EnterGroupForm({
  mutation,
  tab,
  submitLabel,
  name,
  schema,
  initialValue = '',
  ...fieldProps
}) {
  const { control, submitForm } = useMutationForm(mutation, {
    schema: z.object({ [name]: schema }),
    defaultValues: { [name]: initialValue },
  });

  useOpenGroupWhenListed(mutation.data?.groupId, tab);

  return (
    <>
      <FormTextField
        control={control}
        name={name}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <MutationError mutation={mutation} />
      <Button
        label={submitLabel}
        isLoading={mutation.isPending || mutation.isSuccess}
        onPress={submitForm}
      />
    </>
  );
}
