import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/theme';

const HEADER_HEIGHT = 60;
const LANDSCAPE_PANEL_RATIO = 0.44;
const PORTRAIT_READOUT_RATIO = 0.42;
// A tile's label and padding, beside its figure.
const TILE_CHROME_HEIGHT = 34;

/** Sizes the Counter's figures as large as the screen allows. All values are in points. */
export function useCounterLayout() {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right - 2 * spacing.md;
  const height = frame.height - insets.top - insets.bottom - HEADER_HEIGHT - 4 * spacing.sm;

  const isLandscape = frame.width > frame.height;
  const panelWidth = isLandscape ? Math.round(width * LANDSCAPE_PANEL_RATIO) : width;
  const tileFontSize = Math.round(clamp(panelWidth / 8.5, 26, 64));
  const availableHeight = height - tileFontSize - TILE_CHROME_HEIGHT;
  const readoutHeight = Math.round(
    isLandscape ? availableHeight : (availableHeight - sizes.control) * PORTRAIT_READOUT_RATIO,
  );
  return { isLandscape, panelWidth, readoutHeight, tileFontSize };
}
