import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';

import { Button, Column, Heading, HeroCard, PointList, Text } from '../../ui';

const BENEFITS = [
  { icon: Trophy, title: 'World leaderboard', text: 'By week, month, country and level.' },
  { icon: Users, title: 'Private groups', text: 'Your own leaderboard and chat.' },
  { icon: PartyPopper, title: 'Cheers', text: 'Know when a friend sets a record.' },
];

export function SignInPrompt({
  title = 'Train with friends',
  message = 'An account is free, and only the community needs one.',
}) {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard gap="$gutter">
        <Column gap="$xs">
          <Heading variant="title">{title}</Heading>
          <Text color="$textSecondary">{message}</Text>
        </Column>
        <Column gap="$sm">
          <Button
            label="Create account"
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
          <Button
            label="Sign in"
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Column>
      </HeroCard>
      <PointList points={BENEFITS} />
    </>
  );
}
