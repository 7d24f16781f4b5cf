import { useAccount } from '../../../hooks/community/useAccount';
import { useHistoryConsent } from '../../../hooks/community/useUploadQueue';
import { Button, Dialog } from '../../ui';

export function HistoryConsentDialog() {
  const { user } = useAccount().data;
  const { isRequired, answer } = useHistoryConsent();
  return (
    <Dialog
      isVisible={isRequired}
      title="Add this phone’s workouts?"
      message={`Another account has used this phone. Add its saved workouts to the leaderboards as ${user?.email} only if they are yours.`}
    >
      <Button label="Add them" onPress={() => answer({ isAccepted: true })} />
      <Button
        label="Only new workouts"
        variant="secondary"
        onPress={() => answer({ isAccepted: false })}
      />
    </Dialog>
  );
}
