import { Children } from 'react';
import { Text, View } from 'react-native';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

const toDimension = (size) => (size === 'match_parent' ? '100%' : size);

const toViewStyle = ({ width, height, flex, flexGap, ...style } = {}) => ({
  alignItems: 'flex-start',
  width: toDimension(width),
  height: toDimension(height),
  flexGrow: flex,
  gap: flexGap,
  ...style,
});

/** Draws the element tree of an Android widget with React Native views, on any platform. */
export function AndroidWidgetView({ element: { type, props } }) {
  switch (type) {
    case FlexWidget:
      return (
        <View style={toViewStyle(props.style)}>
          {Children.map(props.children, (child) => (
            <AndroidWidgetView element={child} />
          ))}
        </View>
      );
    case TextWidget:
      return (
        <Text
          numberOfLines={props.maxLines}
          allowFontScaling={props.allowFontScaling}
          style={props.style}
        >
          {props.text}
        </Text>
      );
    case SvgWidget:
      return <SvgXml xml={props.svg} width={props.style.width} height={props.style.height} />;
    default:
      return <AndroidWidgetView element={type(props)} />;
  }
}
