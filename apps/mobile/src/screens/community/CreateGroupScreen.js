import {
  groupNameSchema,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
} from '@upcurl/functions/shared/groups';
import { z } from 'zod';

import { MemberGate } from '../../components/community/MemberGate';
import { MutationError } from '../../components/community/MutationError';
import { Button, FormTextField, Screen, Text } from '../../components/ui';
import { useCreateGroup, useOpenGroupWhenListed } from '../../hooks/community/useGroups';
import { useMutationForm } from '../../hooks/community/useMutationForm';

const formSchema = z.object({ name: groupNameSchema });

export function CreateGroupScreen() {
  const createGroup = useCreateGroup();
  const { control, submit } = useMutationForm(createGroup, {
    schema: formSchema,
    defaultValues: { name: '' },
  });

  useOpenGroupWhenListed(createGroup.data?.groupId, 'members');

  return (
    <Screen title="New group">
      <MemberGate>
        <Text color="$textSecondary">
          A private leaderboard and chat for up to {MAX_GROUP_MEMBERS} people. You can be in{' '}
          {MAX_GROUPS_PER_USER} groups at a time.
        </Text>
        <FormTextField
          control={control}
          name="name"
          label="Group name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <MutationError mutation={createGroup} />
        <Button
          label="Create group"
          isLoading={createGroup.isPending || createGroup.isSuccess}
          onPress={submit}
        />
      </MemberGate>
    </Screen>
  );
}
