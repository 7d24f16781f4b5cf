import LogOut from 'lucide-react-native/icons/log-out';

import { useConfirm } from '../../../contexts/ConfirmContext';
import { getMemberName } from '../../../domain/community/members';
import { useUserId } from '../../../hooks/community/useAccount';
import { useLeaveGroup, useOpenGroupList } from '../../../hooks/community/useGroups';
import { Button } from '../../ui';

function describeLeaveEffect(group, userId) {
  const successorId = group.memberIds.find((memberId) => memberId !== userId);
  if (!successorId) return 'You’re its last member, so the group and its chat are deleted.';
  if (group.ownerId === userId) return `${getMemberName(group, successorId)} becomes the owner.`;
  return 'You’ll need an invite to join again.';
}

export function LeaveGroupButton({ group }) {
  const requestConfirmation = useConfirm();
  const userId = useUserId();
  const leaveGroup = useLeaveGroup(useOpenGroupList());

  async function handleLeave() {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${group.name}?`,
      message: describeLeaveEffect(group, userId),
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) leaveGroup.mutate({ groupId: group.id });
  }

  return (
    <Button
      label="Leave group"
      icon={LogOut}
      variant="secondary"
      isLoading={leaveGroup.isPending}
      onPress={handleLeave}
    />
  );
}
