import { useWindowDimensions } from 'react-native';

import { Column, Heading, HeroCard, Text } from '../ui';

// Small enough to keep Start above the tab bar on a screen 568 points high.
const ART_HEIGHT_RATIO = 0.13;

/** A card of the carousel. `renderArt(height)` returns its picture. */
export function HomeCard({ overline, title, message, glowColor, renderArt, action }) {
  const artHeight = Math.round(useWindowDimensions().height * ART_HEIGHT_RATIO);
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
      {renderArt(artHeight)}
      {action}
    </HeroCard>
  );
}
