import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { profileService } from '../../services/profile/profileService';
import { useRecordMutation } from '../app/useRecordMutation';

export const useProfile = () =>
  useQuery({ queryKey: queryKeys.profile, queryFn: () => profileService.readProfile() });

export const useUpdateProfile = () =>
  useRecordMutation(queryKeys.profile, (changes) => profileService.updateProfile(changes));
