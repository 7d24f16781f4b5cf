import { useWindowDimensions } from 'react-native';

import { colors } from '../../config/theme';
import { Column, HeroCard } from '../ui';

const MIN_WINDOW_HEIGHT = 740;

/** Decorates a step, on screens that have room to spare. */
export function StepEmblem({ icon: Icon }) {
  const { height: windowHeight } = useWindowDimensions();
  if (windowHeight < MIN_WINDOW_HEIGHT) return null;
  return (
    <HeroCard
      aria-hidden
      flexGrow={1}
      maxHeight={220}
      padding="$sm"
      alignItems="center"
      justifyContent="center"
    >
      <Column padding="$md" borderWidth={1} borderColor="$borderStrong" borderRadius="$round">
        <Column padding="$xl" borderRadius="$round" backgroundColor="$fillSelected">
          <Icon size={44} strokeWidth={1.5} color={colors.text} />
        </Column>
      </Column>
    </HeroCard>
  );
}
