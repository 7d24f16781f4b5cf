import { format } from 'date-fns/format';
import ExternalLink from 'lucide-react-native/icons/external-link';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { Linking } from 'react-native';

import { colors } from '../../../config/theme';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useToast } from '../../../contexts/ToastContext';
import { getSocialProfileUrl, SOCIAL_PLATFORM_NAMES } from '../../../domain/profile/socialLinks';
import { useUserId } from '../../../hooks/community/useAccount';
import { useRemoveMember } from '../../../hooks/community/useGroups';
import { Card, ListRow, Sheet, Text } from '../../ui';
import { BlockRow } from './BlockRow';

function SocialLinkRow({ link }) {
  const showToast = useToast();
  const openLink = () =>
    Linking.openURL(getSocialProfileUrl(link)).catch(() =>
      showToast('That link couldn’t be opened.'),
    );
  return (
    <ListRow
      role="link"
      title={SOCIAL_PLATFORM_NAMES[link.platform]}
      subtitle={link.handle}
      trailing={<ExternalLink size={18} color={colors.textMuted} />}
      onPress={openLink}
    />
  );
}

export function MemberSheet({ group, sheet: { item: member, closeAndRun, modalProps } }) {
  const requestConfirmation = useConfirm();
  const userId = useUserId();
  const removeMember = useRemoveMember();

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message: 'They lose access to the group and its chat, and the invite code changes.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate({ groupId: group.id, memberId: member.id });
  }

  if (!member) return null;
  return (
    <Sheet title={member.displayName} {...modalProps}>
      <Text variant="caption">Joined {format(member.joinedAt, 'd MMM yyyy')}</Text>
      {member.socialLinks.length > 0 && (
        <Card variant="list">
          {member.socialLinks.map((link, index) => (
            <SocialLinkRow key={index} link={link} />
          ))}
        </Card>
      )}
      {member.id !== userId && (
        <Card variant="list">
          <BlockRow
            memberId={member.id}
            memberName={member.displayName}
            closeAndRun={closeAndRun}
          />
          {group.ownerId === userId && (
            <ListRow
              icon={UserMinus}
              title="Remove from group"
              color={colors.error}
              trailing={null}
              onPress={() => closeAndRun(handleRemove)}
            />
          )}
        </Card>
      )}
    </Sheet>
  );
}
