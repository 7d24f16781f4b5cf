import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { settingsService } from '../../services/profile/settingsService';
import { useRecordMutation } from '../app/useRecordMutation';

export const useSettings = () =>
  useQuery({ queryKey: queryKeys.settings, queryFn: () => settingsService.readSettings() });

export const useUpdateSettings = () =>
  useRecordMutation(queryKeys.settings, (changes) => settingsService.updateSettings(changes));
