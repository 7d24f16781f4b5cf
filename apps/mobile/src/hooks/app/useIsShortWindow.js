import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** Whether a screen has to drop decoration to keep its main action in view. */
export const useIsShortWindow = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
