import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useConfirm } from '../../contexts/ConfirmContext';
import { BackupError } from '../../domain/backup/backupError';
import { exportService } from '../../services/backup/exportService';
import { importService } from '../../services/backup/importService';
import { pickFile } from '../../services/backup/pickFile';
import { sharingService } from '../../services/sharing/sharingService';

const IMPORTED_QUERY_KEYS = [
  queryKeys.profile,
  queryKeys.settings,
  queryKeys.plan,
  queryKeys.assessment,
  queryKeys.customWorkouts,
  queryKeys.sessions.all,
];

const useExportFile = (createFile) =>
  useMutation({ mutationFn: async () => sharingService.shareTextFile(await createFile()) });

export const useExportBackup = () => useExportFile(() => exportService.createBackupFile());

export const useExportCsv = () => useExportFile(() => exportService.createCsvFile());

const describePlan = ({ week, day }) => `week ${week}, day ${day}`;

const getPlanConflictPrompt = ({ localPlan, backupPlan }) => ({
  title: 'Which plan do you want?',
  message: `The backup’s plan is at ${describePlan(backupPlan)}. Your current plan is at ${describePlan(localPlan)}. You keep all your workouts either way.`,
  confirmLabel: 'Use the backup’s plan',
  cancelLabel: 'Keep my current plan',
});

/** A mutation that asks for a file. Its data is what the import added, or null if the user cancelled. */
export function useImportBackup() {
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const confirmBackupPlan = (plans) => requestConfirmation(getPlanConflictPrompt(plans));

  return useMutation({
    mutationFn: async () => {
      const file = await pickFile();
      return file && importService.importBackup(file, { confirmBackupPlan });
    },
    // Also after an error, because a failed write may follow successful ones.
    onSettled: () =>
      Promise.all(
        IMPORTED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
    meta: { isExpectedError: (error) => error instanceof BackupError },
  });
}
