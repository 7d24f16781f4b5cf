import isEmpty from 'lodash/isEmpty';
import { useFormState } from 'react-hook-form';

import { useEditorExit } from '../../hooks/app/useEditorExit';
import { Button, ErrorText, Screen } from '../ui';
import { SaveErrorNotice } from './SaveErrorNotice';

/** A Screen that submits a react-hook-form `form` to `saveMutation`, and closes once it is saved. */
export function FormScreen({ form, saveMutation, saveLabel, returnRouteName, ...screenProps }) {
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  useEditorExit({ isDirty, isSaved: saveMutation.isSuccess, returnRouteName });

  const footer = (
    <>
      {isSubmitted && !isEmpty(errors) && (
        <ErrorText>Not saved yet. Fix what’s marked above.</ErrorText>
      )}
      <SaveErrorNotice mutation={saveMutation} />
      <Button
        label={saveLabel}
        isLoading={saveMutation.isPending}
        onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
      />
    </>
  );
  return <Screen footer={footer} {...screenProps} />;
}
