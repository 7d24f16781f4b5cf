import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { colors, fontFamilies } from '../../config/theme';

const FLAME_SIZE = 26;
const FLAME_PATH =
  'M12 2C12.6 6.4 19.5 9 19.5 14.8A7.5 7.2 0 0 1 4.5 14.8C4.5 12.6 5.4 10.9 6.8 9.5C7.2 11 8 11.9 9 12.2C8.3 8.6 9 4.8 12 2Z';

export function TextLine({ text, size, weight = 'semibold', color = colors.text, maxLines = 1 }) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes a widget's size, so larger text would be clipped.
      allowFontScaling={false}
      style={{ color, fontSize: size, fontFamily: fontFamilies[weight] }}
    />
  );
}

export const Caption = (textProps) => (
  <TextLine size={11} weight="medium" color={colors.textMuted} {...textProps} />
);

export function Flame({ isActive }) {
  const fill = isActive ? `fill="${colors.flame}"` : `fill="${colors.text}" fill-opacity="0.3"`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="3 1 22 22"><path d="${FLAME_PATH}" ${fill}/></svg>`}
      style={{ width: FLAME_SIZE, height: FLAME_SIZE }}
    />
  );
}

export function Streak({ content }) {
  return (
    <FlexWidget>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Flame isActive={content.hasStreak} />
        <TextLine text={content.streak.value} size={34} weight="bold" />
      </FlexWidget>
      <TextLine
        text={content.streak.label}
        size={13}
        weight="medium"
        color={colors.textSecondary}
      />
    </FlexWidget>
  );
}

export function WeekBars({ weekActivity }) {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 3, marginTop: 8 }}>
      {weekActivity.map((isActive, index) => (
        <FlexWidget
          key={index}
          style={{
            flex: 1,
            width: 0,
            height: 5,
            borderRadius: 2.5,
            backgroundColor: isActive ? colors.flame : colors.borderStrong,
          }}
        />
      ))}
    </FlexWidget>
  );
}
