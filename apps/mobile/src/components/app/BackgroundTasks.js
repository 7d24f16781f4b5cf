import { useInterruptedPhotoRecovery } from '../../hooks/journal/useInterruptedPhotoRecovery';
import { useWidgetRefresh } from '../../hooks/widgets/useWidgetRefresh';
import { CommunitySync } from '../community/CommunitySync';

/** Runs the hooks that work for as long as the app is open, whichever screen is shown. */
export function BackgroundTasks() {
  useInterruptedPhotoRecovery();
  useWidgetRefresh();
  return <CommunitySync />;
}
