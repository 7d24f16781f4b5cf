import { useToast } from '../../contexts/ToastContext';
import { useImportBackup } from '../../hooks/backup/useBackup';
import { Button, Notice } from '../ui';
import { describeImportError, describeImportResult } from './importMessages';

/** Imports a backup during onboarding, and then calls `onRestored`. */
export function RestoreBackupButton({ onRestored }) {
  const showToast = useToast();
  const importBackup = useImportBackup();

  function handleImported(result) {
    if (!result) return;
    showToast(describeImportResult(result));
    onRestored();
  }

  return (
    <>
      {importBackup.error && <Notice isError message={describeImportError(importBackup.error)} />}
      <Button
        label="Restore a backup"
        variant="plain"
        isCompact
        isLoading={importBackup.isPending}
        onPress={() => importBackup.mutate(undefined, { onSuccess: handleImported })}
      />
    </>
  );
}
