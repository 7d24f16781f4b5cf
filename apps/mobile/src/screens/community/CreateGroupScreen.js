import {
  groupNameSchema,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
} from '@upcurl/functions/shared/groups';

import { EnterGroupForm } from '../../components/community/groups/EnterGroupForm';
import { MemberGate } from '../../components/community/MemberGate';
import { Screen, Text } from '../../components/ui';
import { useCreateGroup } from '../../hooks/community/useGroups';

export function CreateGroupScreen() {
  const createGroup = useCreateGroup();
  return (
    <Screen title="New group">
      <MemberGate>
        <Text color="$textSecondary">
          A private leaderboard and chat for up to {MAX_GROUP_MEMBERS} people. You can be in{' '}
          {MAX_GROUPS_PER_USER} groups at a time.
        </Text>
        <EnterGroupForm
          mutation={createGroup}
          tab="members"
          submitLabel="Create group"
          name="name"
          label="Group name"
          schema={groupNameSchema}
        />
      </MemberGate>
    </Screen>
  );
}
