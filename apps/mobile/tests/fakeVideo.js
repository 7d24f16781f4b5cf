import noop from 'lodash/noop';

const player = {
  addListener(_eventName, listener) {
    Promise.resolve({ status: 'readyToPlay' }).then(listener);
    return { remove: noop };
  },
  generateThumbnailsAsync: async () => [{ uri: 'file:///thumbnail.jpeg' }],
  play: noop,
  release: noop,
};

export const VideoView = 'VideoView';
export const createVideoPlayer = () => player;
export const useVideoPlayer = () => player;
