import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';

import { useConfirm } from '../../../contexts/ConfirmContext';
import { useCurrentMinute } from '../../../hooks/community/useCurrentMinute';
import { useRenewInvite } from '../../../hooks/community/useGroups';
import { useInviteSharing } from '../../../hooks/community/useInviteSharing';
import { Button, Card, Column, IconButton, Row, Text } from '../../ui';

const ACTION_STYLE = { flexGrow: 1 };

function RenewButton({ groupId, hasExpired }) {
  const requestConfirmation = useConfirm();
  const renewInvite = useRenewInvite();

  async function handleRenew() {
    const isConfirmed =
      hasExpired ||
      (await requestConfirmation({
        title: 'Renew the invite?',
        message: 'The current code and its links stop working.',
        confirmLabel: 'Renew',
      }));
    if (isConfirmed) renewInvite.mutate({ groupId });
  }

  return (
    <Button
      label="Renew"
      icon={RefreshCw}
      variant={hasExpired ? 'primary' : 'secondary'}
      isCompact
      isLoading={renewInvite.isPending}
      style={ACTION_STYLE}
      onPress={handleRenew}
    />
  );
}

export function InviteCard({ group, isOwner }) {
  const { shareInvite, copyCode } = useInviteSharing(group);
  const hasExpired = group.inviteExpiresAt <= useCurrentMinute();
  const expiredHint = isOwner ? 'Renew it to invite more people.' : 'Ask the owner to renew it.';

  return (
    <Card variant="hero">
      <Row gap="$sm">
        <Column flex={1} gap="$xs">
          <Text variant="label">Invite code</Text>
          <Text variant="title">{hasExpired ? 'Expired' : group.inviteCode}</Text>
          <Text variant="caption">
            {hasExpired ? expiredHint : `Works until ${format(group.inviteExpiresAt, 'd MMM')}`}
          </Text>
        </Column>
        {!hasExpired && <IconButton label="Copy code" icon={Copy} onPress={copyCode} />}
      </Row>
      <Row flexWrap="wrap" gap="$sm">
        {!hasExpired && (
          <Button
            label="Share invite"
            icon={Share}
            isCompact
            style={ACTION_STYLE}
            onPress={shareInvite}
          />
        )}
        {isOwner && <RenewButton groupId={group.id} hasExpired={hasExpired} />}
      </Row>
    </Card>
  );
}
