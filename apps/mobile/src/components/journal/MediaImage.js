import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. Without a `label` it is hidden from screen readers. */
export function MediaImage({ label = '', ...imageProps }) {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      // A disk cache would keep a copy after the item is deleted.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
