import { inviteCodeSchema } from '@upcurl/functions/shared/groups';
import { z } from 'zod';

import { MemberGate } from '../../components/community/MemberGate';
import { MutationError } from '../../components/community/MutationError';
import { Button, FormTextField, Screen, Text } from '../../components/ui';
import { useJoinGroup, useOpenGroupWhenListed } from '../../hooks/community/useGroups';
import { useMutationForm } from '../../hooks/community/useMutationForm';

const formSchema = z.object({ code: inviteCodeSchema });

/** A link only fills in the code. Joining shares the user's social links, so it takes a tap. */
function JoinForm({ initialCode }) {
  const joinGroup = useJoinGroup();
  const { control, submit } = useMutationForm(joinGroup, {
    schema: formSchema,
    defaultValues: { code: initialCode },
  });

  useOpenGroupWhenListed(joinGroup.data?.groupId, 'leaderboard');

  return (
    <>
      <Text color="$textSecondary">
        The group’s members will see your name, results and social links.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Invite code or link"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <MutationError mutation={joinGroup} />
      <Button
        label="Join group"
        isLoading={joinGroup.isPending || joinGroup.isSuccess}
        onPress={submit}
      />
    </>
  );
}

export function JoinGroupScreen({ route }) {
  const code = route.params?.code ?? '';
  return (
    <Screen title="Join a group">
      <MemberGate
        title="You’re invited"
        message="Groups need an account. Your invite will be waiting here afterwards."
      >
        <JoinForm key={code} initialCode={code} />
      </MemberGate>
    </Screen>
  );
}
