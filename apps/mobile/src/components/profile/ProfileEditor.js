import { zodResolver } from '@hookform/resolvers/zod';
import {
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  displayNameSchema,
  SOCIAL_PLATFORMS,
} from '@upcurl/functions/shared/profile';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  SOCIAL_PLATFORM_NAMES,
  socialLinksFormSchema,
  toSocialLinksFormValues,
} from '../../domain/profile/socialLinks';
import { useUpdateProfile } from '../../hooks/profile/useProfile';
import { FormScreen } from '../app/FormScreen';
import { Column, FormTextField, Heading, Text } from '../ui';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  socialLinks: socialLinksFormSchema,
});

export function ProfileEditor({ title, profile: { displayName, socialLinks } }) {
  const updateProfile = useUpdateProfile();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { displayName, socialLinks: toSocialLinksFormValues(socialLinks) },
    resolver: zodResolver(profileFormSchema),
  });

  return (
    <FormScreen title={title} saveLabel="Save profile" form={form} saveMutation={updateProfile}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint={`${DISPLAY_NAME_MIN_LENGTH} to ${DISPLAY_NAME_MAX_LENGTH} characters. Shown on leaderboards once you sign in.`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap="$xs" marginTop="$sm">
        <Heading>Social links</Heading>
        <Text variant="caption">Optional. Only members of your groups see them.</Text>
      </Column>
      {SOCIAL_PLATFORMS.map((platform) => (
        <FormTextField
          key={platform}
          control={form.control}
          name={`socialLinks.${platform}`}
          label={SOCIAL_PLATFORM_NAMES[platform]}
          placeholder="Handle or profile link"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
    </FormScreen>
  );
}
