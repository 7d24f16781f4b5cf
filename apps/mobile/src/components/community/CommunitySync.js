import { useUserId } from '../../hooks/community/useAccount';
import { useAccountSync } from '../../hooks/community/useAccountSync';
import { useConnectionMonitor } from '../../hooks/community/useConnection';
import { useGroups } from '../../hooks/community/useGroups';
import { useNotifications } from '../../hooks/community/useNotifications';
import { useUploadSync } from '../../hooks/community/useUploadQueue';
import { HistoryConsentDialog } from './account/HistoryConsentDialog';

function MemberSync() {
  useConnectionMonitor();
  useAccountSync();
  useUploadSync();
  // Keeps these cached, so that the unread badge never leads to a list that is missing offline.
  useGroups();
  useNotifications();
  return <HistoryConsentDialog />;
}

/** A member's background work. For a guest it does nothing. */
export function CommunitySync() {
  const userId = useUserId();
  return userId ? <MemberSync key={userId} /> : null;
}
