import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';

import { useSendCheer } from '../../hooks/community/useChat';
import { useIsOffline } from '../../hooks/community/useConnection';
import { IconButton } from '../ui';

export function CheerButton({ groupId, recipientId, recipientName }) {
  const isOffline = useIsOffline();
  const { mutate: sendCheer, isPending, isSuccess } = useSendCheer();
  return (
    <IconButton
      label={`${isSuccess ? 'Cheered' : 'Cheer'} ${recipientName}`}
      icon={isSuccess ? Check : PartyPopper}
      disabled={isOffline || isPending || isSuccess}
      onPress={() => sendCheer({ groupId, recipientId })}
    />
  );
}
