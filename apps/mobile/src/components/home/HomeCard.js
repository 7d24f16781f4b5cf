import clamp from 'lodash/clamp';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Column, Heading, HeroCard, Text } from '../ui';

// What Home needs besides a card's art to keep Start above the tab bar.
const RESERVED_HEIGHT = 590;
const MIN_ART_HEIGHT = 72;
const MAX_ART_HEIGHT = 116;

/** A card of the carousel. `renderArt(height)` is left out on a screen too short for it. */
export function HomeCard({ overline, title, message, glowColor, renderArt, action }) {
  const artHeight = clamp(useSafeAreaFrame().height - RESERVED_HEIGHT, 0, MAX_ART_HEIGHT);
  return (
    <HeroCard
      role="group"
      aria-label={overline}
      flexGrow={1}
      justifyContent="space-between"
      gap="$lg"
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
      {artHeight >= MIN_ART_HEIGHT && renderArt?.(artHeight)}
      {action}
    </HeroCard>
  );
}
