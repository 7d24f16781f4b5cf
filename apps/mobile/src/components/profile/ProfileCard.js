import Pencil from 'lucide-react-native/icons/pencil';

import { SOCIAL_PLATFORM_NAMES } from '../../domain/profile/socialLinks';
import { Avatar, Button, Card, Column, Heading, Text } from '../ui';

const AVATAR_SIZE = 80;

export function ProfileCard({ profile: { displayName, socialLinks }, onEdit }) {
  return (
    <Card variant="hero" alignItems="center">
      <Avatar name={displayName} size={AVATAR_SIZE} />
      <Column alignSelf="stretch" gap="$xxs">
        <Heading textAlign="center">{displayName}</Heading>
        {socialLinks.map(({ platform, handle }) => (
          <Text key={platform} variant="caption" textAlign="center">
            {SOCIAL_PLATFORM_NAMES[platform]} · {handle}
          </Text>
        ))}
      </Column>
      <Button label="Edit profile" icon={Pencil} variant="secondary" isCompact onPress={onEdit} />
    </Card>
  );
}
