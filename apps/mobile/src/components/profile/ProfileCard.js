import Pencil from 'lucide-react-native/icons/pencil';

import { SOCIAL_PLATFORM_NAMES } from '../../domain/profile/socialLinks';
import { Avatar, Button, Card, Column, Heading, Text } from '../ui';

const AVATAR_SIZE = 80;

export function ProfileCard({ profile: { displayName, socialLinks }, onEdit }) {
  const platformNames = socialLinks.map(({ platform }) => SOCIAL_PLATFORM_NAMES[platform]);
  return (
    <Card variant="hero" alignItems="center">
      <Avatar name={displayName} size={AVATAR_SIZE} />
      <Column alignSelf="stretch" gap="$xxs">
        <Heading textAlign="center">{displayName}</Heading>
        {platformNames.length > 0 && (
          <Text variant="caption" textAlign="center">
            {platformNames.join(' · ')}
          </Text>
        )}
      </Column>
      <Button label="Edit profile" icon={Pencil} variant="secondary" isCompact onPress={onEdit} />
    </Card>
  );
}
