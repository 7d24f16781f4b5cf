import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '../../hooks/app/useIsShortWindow';
import { Column, Heading, HeroCard, Text } from '../ui';

// Small enough to keep Start above the tab bar on a screen 568 points high.
const ART_HEIGHT_RATIO = 0.13;

/**
 * A card of the carousel. `renderArt(height)` returns its picture. With `isArtOptional`, a short window
 * omits the picture.
 */
export function HomeCard({
  overline,
  title,
  message,
  glowColor,
  renderArt,
  isArtOptional = false,
  action,
}) {
  const artHeight = Math.round(useWindowDimensions().height * ART_HEIGHT_RATIO);
  const isShortWindow = useIsShortWindow();
  const showsArt = !(isShortWindow && isArtOptional);
  return (
    <HeroCard
      role="group"
      aria-label={overline}
      flexGrow={1}
      justifyContent="space-between"
      gap={isShortWindow ? '$md' : '$lg'}
      glowColor={glowColor}
    >
      <Column gap="$xs">
        <Text variant="label" color="$textSecondary">
          {overline}
        </Text>
        <Heading variant="title" fontSize={24} lineHeight={30}>
          {title}
        </Heading>
        <Text color="$textSecondary">{message}</Text>
      </Column>
      {showsArt && renderArt(artHeight)}
      {action}
    </HeroCard>
  );
}
