import { fileURLToPath } from 'node:url';

export const MODEL_PATH = fileURLToPath(
  new URL('../../apps/mobile/assets/models/movenet-lightning.tflite', import.meta.url),
);
