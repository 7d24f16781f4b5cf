import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteSessionMedia, useSessionMedia } from '../../hooks/journal/useSessionMedia';
import { useDeleteSession } from '../../hooks/sessions/useSessions';
import { formatMediaCounts } from '../journal/mediaText';
import { IconButton } from '../ui';

const SESSION_PROMPT = {
  title: 'Delete this workout?',
  message: 'It comes out of your totals, streak and personal bests. This can’t be undone.',
  confirmLabel: 'Delete workout',
  isDestructive: true,
};

const getMediaPrompt = (mediaItems) => ({
  title: `Delete its ${formatMediaCounts(mediaItems)} too?`,
  message: 'What you keep stays in your journal.',
  confirmLabel: 'Delete from journal',
  cancelLabel: 'Keep in journal',
  isDestructive: true,
});

export function DeleteSessionButton({ session, onDeleted }) {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { data: mediaItems = [] } = useSessionMedia(session.id);
  const deleteSession = useDeleteSession();
  const deleteSessionMedia = useDeleteSessionMedia();

  async function handlePress() {
    if (!(await requestConfirmation(SESSION_PROMPT))) return;
    const deletesMedia =
      mediaItems.length > 0 && (await requestConfirmation(getMediaPrompt(mediaItems)));
    try {
      // The session goes last, so that after a failure this button is still there to retry.
      if (deletesMedia) await deleteSessionMedia.mutateAsync(session.id);
      await deleteSession.mutateAsync(session);
    } catch {
      showToast('The workout couldn’t be deleted. Try again.');
      return;
    }
    showToast('Workout deleted');
    onDeleted();
  }

  return (
    <IconButton
      label="Delete workout"
      icon={Trash}
      disabled={deleteSession.isPending || deleteSessionMedia.isPending}
      onPress={handlePress}
    />
  );
}
