/** Cameras and the video decoder scale a frame's long side to this many pixels. */
export const FRAME_LONG_SIDE = 384;

export const INPUT_WIDTH = 192;
export const INPUT_HEIGHT = 192;
export const INPUT_CHANNEL_COUNT = 3;
export const INPUT_LENGTH = INPUT_WIDTH * INPUT_HEIGHT * INPUT_CHANNEL_COUNT;

/** Input pixels for each cell of the output grid. */
export const OUTPUT_STRIDE = 4;
export const GRID_WIDTH = INPUT_WIDTH / OUTPUT_STRIDE;
export const GRID_HEIGHT = INPUT_HEIGHT / OUTPUT_STRIDE;
