import { inviteCodeSchema } from '@upcurl/functions/shared/groups';

import { EnterGroupForm } from '../../components/community/groups/EnterGroupForm';
import { MemberGate } from '../../components/community/MemberGate';
import { Screen, Text } from '../../components/ui';
import { useJoinGroup } from '../../hooks/community/useGroups';

/** A link only fills in the code. Joining shares the user's social links, so it takes a tap. */
export function JoinGroupScreen({ route }) {
  const joinGroup = useJoinGroup();
  const linkedCode = route.params?.code;
  return (
    <Screen title="Join a group">
      <MemberGate
        title="You’re invited"
        message="Groups need an account. Your invite will be waiting here afterwards."
      >
        <Text color="$textSecondary">
          The group’s members will see your name, results and social links.
        </Text>
        <EnterGroupForm
          key={linkedCode}
          mutation={joinGroup}
          tab="leaderboard"
          submitLabel="Join group"
          name="code"
          label="Invite code or link"
          schema={inviteCodeSchema}
          initialValue={linkedCode}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </MemberGate>
    </Screen>
  );
}
