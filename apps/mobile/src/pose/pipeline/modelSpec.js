/** Cameras and the video decoder scale a frame's long side to this many pixels. */
export const FRAME_LONG_SIDE = 384;

// The input is wider than tall, like a person on the floor. Both sides are multiples of 32.
export const INPUT_WIDTH = 160;
export const INPUT_HEIGHT = 128;
export const INPUT_CHANNEL_COUNT = 3;
export const INPUT_LENGTH = INPUT_WIDTH * INPUT_HEIGHT * INPUT_CHANNEL_COUNT;

/** Input pixels for each cell of the keypoint heatmaps. Regressions are in these cells too. */
export const HEATMAP_STRIDE = 4;

/** Input pixels for each cell of the person centres and their regressions. */
export const CENTER_STRIDE = 8;
