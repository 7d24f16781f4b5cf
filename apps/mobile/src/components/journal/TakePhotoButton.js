import Camera from 'lucide-react-native/icons/camera';

import { useCameraPermission } from '../../hooks/camera/useCameraPermission';
import { useTakePhoto } from '../../hooks/journal/useTakePhoto';
import { Button, Notice } from '../ui';

function PhotoErrorNotice({ error }) {
  const { openSettings } = useCameraPermission();
  switch (error.name) {
    // UnsavedMediaNotice reports this one, with a retry.
    case 'StorageFullError':
      return null;
    case 'CameraDeniedError':
      return (
        <Notice
          isError
          message="Allow Upcurl to use the camera to take a photo."
          action={<Button label="Settings" variant="secondary" isCompact onPress={openSettings} />}
        />
      );
    case 'UnreadablePhotoError':
      return <Notice isError message="That file can’t be shown. Choose a JPEG or PNG photo." />;
    default:
      return <Notice isError message="That photo couldn’t be added. Try again." />;
  }
}

export function TakePhotoButton({ sessionId }) {
  const takePhoto = useTakePhoto(sessionId);
  return (
    <>
      <Button
        label="Take photo"
        icon={Camera}
        variant="secondary"
        isLoading={takePhoto.isPending}
        onPress={() => takePhoto.mutate()}
      />
      {takePhoto.isError && <PhotoErrorNotice error={takePhoto.error} />}
    </>
  );
}
