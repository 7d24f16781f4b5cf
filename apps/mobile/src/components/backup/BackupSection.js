import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../config/theme';
import { useExportBackup, useExportCsv, useImportBackup } from '../../hooks/backup/useBackup';
import { Card, ListRow, Notice, Section } from '../ui';
import { describeImportError, describeImportResult } from './importMessages';

const describeExportError = (error) =>
  error.recordKey
    ? 'Some saved data can’t be read. Open Home and the workout list to set it aside, then try again.'
    : 'The file couldn’t be made. Check that there’s free storage, then try again.';

export function BackupSection() {
  const exportBackup = useExportBackup();
  const exportCsv = useExportCsv();
  const importBackup = useImportBackup();

  const mutations = [exportBackup, exportCsv, importBackup];
  const exportError = exportBackup.error ?? exportCsv.error;

  const getRowProps = (mutation) => ({
    disabled: mutations.some(({ isPending }) => isPending),
    'aria-busy': mutation.isPending,
    trailing: mutation.isPending ? (
      <ActivityIndicator aria-hidden color={colors.text} />
    ) : undefined,
    onPress() {
      for (const { reset } of mutations) reset();
      mutation.mutate();
    },
  });

  return (
    <Section title="Backup">
      <Card variant="list">
        <ListRow
          icon={Upload}
          title="Export backup"
          subtitle="Workouts, plan and profile. Photos and clips aren’t included."
          {...getRowProps(exportBackup)}
        />
        <ListRow
          icon={Download}
          title="Import backup"
          subtitle="Adds to what’s already here"
          {...getRowProps(importBackup)}
        />
        <ListRow
          icon={Sheet}
          title="Export CSV"
          subtitle="Workouts, for a spreadsheet"
          {...getRowProps(exportCsv)}
        />
      </Card>
      {exportError && <Notice isError message={describeExportError(exportError)} />}
      {importBackup.error && <Notice isError message={describeImportError(importBackup.error)} />}
      {importBackup.data && <Notice message={describeImportResult(importBackup.data)} />}
    </Section>
  );
}
