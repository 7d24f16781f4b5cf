import { Capsule, Divider, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The 'widget' directive compiles this function to a string that runs in the widget extension. There it
 * reaches only its arguments and the names imported above: no other module, no hook and no Babel helper,
 * which rules out array spread and array destructuring. WidgetKit opens the app on a tap.
 */
export const IosWidget = (props, environment) => {
  'widget';
  const { content, colors } = props;

  // WidgetKit draws its placeholder with no props.
  if (!content) return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  const TextLine = ({ text, size, weight = 'semibold', color = colors.text }) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const Caption = ({ text }) => (
    <TextLine text={text} size={11} weight="medium" color={colors.textMuted} />
  );

  const Flame = () => (
    <Image
      systemName={content.hasStreak ? 'flame.fill' : 'flame'}
      size={24}
      color={content.hasStreak ? colors.flame : colors.textMuted}
      modifiers={[accessibilityHidden()]}
    />
  );

  const Streak = () => (
    <VStack alignment="leading" spacing={0} modifiers={[accessibilityElement('combine')]}>
      <HStack spacing={4}>
        <Flame />
        <TextLine text={content.streak.value} size={34} weight="bold" />
      </HStack>
      <TextLine
        text={content.streak.label}
        size={13}
        weight="medium"
        color={colors.textSecondary}
      />
    </VStack>
  );

  const EmptyLayout = () => (
    <VStack alignment="leading" spacing={2}>
      <Flame />
      <Spacer minLength={0} />
      <TextLine text={content.title} size={15} />
      <Caption text={content.message} />
    </VStack>
  );

  const SmallLayout = () => (
    <VStack alignment="leading" spacing={8}>
      <Streak />
      <Spacer minLength={0} />
      <TextLine text={content.todayText} size={14} />
      <HStack spacing={3}>
        {content.weekActivity.map((isActive, index) => (
          <Capsule
            key={index}
            modifiers={[
              foregroundStyle(isActive ? colors.flame : colors.borderStrong),
              frame({ height: 5 }),
            ]}
          />
        ))}
      </HStack>
    </VStack>
  );

  const Workout = ({ label, value }) => (
    <VStack alignment="leading" spacing={0} modifiers={[accessibilityElement('combine')]}>
      <Caption text={label} />
      <TextLine text={value} size={13} />
    </VStack>
  );

  const Total = ({ label, value }) => (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        frame({ maxWidth: Infinity, alignment: 'leading' }),
        accessibilityElement('combine'),
      ]}
    >
      <TextLine text={value} size={15} />
      <Caption text={label} />
    </VStack>
  );

  const MediumLayout = () => (
    <VStack alignment="leading" spacing={0}>
      <HStack spacing={16}>
        <VStack modifiers={[frame({ minWidth: 106, alignment: 'leading' })]}>
          <Streak />
        </VStack>
        <VStack alignment="leading" spacing={6}>
          {content.workouts.map(({ label, value }) => (
            <Workout key={label} label={label} value={value} />
          ))}
        </VStack>
      </HStack>
      <Spacer minLength={0} />
      <Divider modifiers={[background(colors.border)]} />
      <Spacer minLength={0} />
      <HStack spacing={0}>
        {content.totals.map(({ label, value }) => (
          <Total key={label} label={label} value={value} />
        ))}
      </HStack>
    </VStack>
  );

  const FilledLayout = environment.widgetFamily === 'systemSmall' ? SmallLayout : MediumLayout;
  const fillWidget = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  // Before iOS 17 a widget has neither content margins nor a container background.
  const rootModifiers = environment.widgetContentMargins
    ? [fillWidget, containerBackground(colors.canvas, 'widget')]
    : [padding({ all: 16 }), fillWidget, background(colors.canvas)];

  return (
    <VStack modifiers={rootModifiers}>
      {content.isEmpty ? <EmptyLayout /> : <FilledLayout />}
    </VStack>
  );
};
