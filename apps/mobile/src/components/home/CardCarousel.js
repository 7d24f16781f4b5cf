import { Children, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { Column, Touchable } from '../ui';

const CARD_WIDTH_RATIO = 0.8;
const SIDE_CARD_SCALE = 0.85;

const SLIDE_STYLE = { flexGrow: 1 };
const DOT_STYLE = { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.text };
const DOTS_STYLE = { alignSelf: 'center' };
const DOTS_SURFACE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$sm',
  paddingHorizontal: '$lg',
};

/** Returns how far the card at `index` is from the front: -1 to its left, 0 at it, 1 to its right. */
function getCardOffset(index, scrollIndex) {
  'worklet';
  return interpolate(index - scrollIndex, [-1, 1], [-1, 1], Extrapolation.CLAMP);
}

function Slide({ index, cardWidth, scrollIndex, children }) {
  // Closes the gap that shrinking opens, so that the next card stays in view.
  const sideOffset = (cardWidth * (1 - SIDE_CARD_SCALE)) / 2 + spacing.sm;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = getCardOffset(index, scrollIndex.get());
    const scale = interpolate(Math.abs(offset), [0, 1], [1, SIDE_CARD_SCALE]);
    return { transform: [{ translateX: -offset * sideOffset }, { scale }] };
  });
  return (
    <Column flexGrow={1} width={cardWidth + spacing.gutter} paddingLeft="$gutter">
      <Animated.View style={[SLIDE_STYLE, animatedStyle]}>{children}</Animated.View>
    </Column>
  );
}

function Dot({ index, scrollIndex }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(getCardOffset(index, scrollIndex.get())), [0, 1], [1, 0.3]),
  }));
  return <Animated.View style={[DOT_STYLE, animatedStyle]} />;
}

/** Shows `children` as snapping cards that run to the edges of the screen. */
export function CardCarousel({ children }) {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  // The fractional index of the card at the front.
  const scrollIndex = useSharedValue(0);

  const cards = Children.toArray(children);
  const viewportWidth = Math.min(windowWidth, sizes.content);
  const cardWidth = Math.round(viewportWidth * CARD_WIDTH_RATIO);
  const slideWidth = cardWidth + spacing.gutter;

  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollIndex.set(event.contentOffset.x / slideWidth);
  });

  function handleShowNext() {
    const nextIndex = (Math.round(scrollIndex.get()) + 1) % cards.length;
    scrollViewRef.current.scrollTo({ x: nextIndex * slideWidth, animated: !isMotionReduced });
  }

  return (
    <Column marginHorizontal={-spacing.gutter}>
      {/* Phones snap by snapToInterval, which overrides pagingEnabled. Browsers support only the latter. */}
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        snapToInterval={slideWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingRight: viewportWidth - slideWidth }}
        onScroll={handleScroll}
      >
        {cards.map((card, index) => (
          <Slide key={card.key} index={index} cardWidth={cardWidth} scrollIndex={scrollIndex}>
            {card}
          </Slide>
        ))}
      </Animated.ScrollView>
      <Touchable
        label="Show the next card"
        style={DOTS_STYLE}
        surface={DOTS_SURFACE}
        onPress={handleShowNext}
      >
        {cards.map((card, index) => (
          <Dot key={card.key} index={index} scrollIndex={scrollIndex} />
        ))}
      </Touchable>
    </Column>
  );
}
