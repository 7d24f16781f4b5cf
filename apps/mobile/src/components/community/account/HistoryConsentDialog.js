import { useAccount } from '../../../hooks/community/useAccount';
import { useHistoryConsent } from '../../../hooks/community/useUploadQueue';
import { SAVE_ERROR_MESSAGE } from '../../app/SaveErrorNotice';
import { Button, Dialog, ErrorText } from '../../ui';

export function HistoryConsentDialog() {
  const { user } = useAccount().data;
  const { isRequired, isError, submitAnswer } = useHistoryConsent();
  return (
    <Dialog
      isVisible={isRequired}
      title="Add this phone’s workouts?"
      message={`Another account has used this phone. Add its saved workouts to the leaderboards as ${user?.email} only if they are yours.`}
    >
      {isError && <ErrorText>{SAVE_ERROR_MESSAGE}</ErrorText>}
      <Button label="Add them" onPress={() => submitAnswer({ isAccepted: true })} />
      <Button
        label="Only new workouts"
        variant="secondary"
        onPress={() => submitAnswer({ isAccepted: false })}
      />
    </Dialog>
  );
}
