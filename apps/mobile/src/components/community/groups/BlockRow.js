import Ban from 'lucide-react-native/icons/ban';

import { useConfirm } from '../../../contexts/ConfirmContext';
import {
  useBlockedUserIds,
  useBlockMember,
  useUnblockMember,
} from '../../../hooks/community/useServerProfile';
import { ListRow } from '../../ui';

/** A sheet's row that blocks or unblocks a member. `closeAndRun` comes from `useItemSheet`. */
export function BlockRow({ memberId, memberName, closeAndRun }) {
  const requestConfirmation = useConfirm();
  const isBlocked = useBlockedUserIds().includes(memberId);
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();

  const handleUnblock = () => unblockMember.mutate(memberId);

  async function handleBlock() {
    const isConfirmed = await requestConfirmation({
      title: `Block ${memberName}?`,
      message: 'You won’t see their messages or notifications about them. They aren’t told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) blockMember.mutate(memberId);
  }

  return (
    <ListRow
      icon={Ban}
      title={`${isBlocked ? 'Unblock' : 'Block'} ${memberName}`}
      trailing={null}
      onPress={() => closeAndRun(isBlocked ? handleUnblock : handleBlock)}
    />
  );
}
