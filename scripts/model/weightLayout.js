// Both functions keep the given channels of a convolution, and by default all of them.
import range from 'lodash/range';

function selectBias(bias, channels) {
  const values = Uint16Array.from(channels, (channel) => bias?.values[channel] ?? 0);
  return { shape: [channels.length], values };
}

/** Reorders a filter from TensorFlow's [height, width, in, out] to [out, height, width, in]. */
export function convertDenseWeights(filter, bias, selection) {
  const [height, width, inputCount, outputCount] = filter.shape;
  const { inputChannels = range(inputCount), outputChannels = range(outputCount) } = selection;
  const values = outputChannels.flatMap((output) =>
    range(height * width).flatMap((tap) =>
      inputChannels.map(
        (input) => filter.values[(tap * inputCount + input) * outputCount + output],
      ),
    ),
  );
  return {
    filter: {
      shape: [outputChannels.length, height, width, inputChannels.length],
      values: Uint16Array.from(values),
    },
    bias: selectBias(bias, outputChannels),
  };
}

/** Reshapes a filter from TensorFlow's [height, width, channels, 1] to [1, height, width, channels]. */
export function convertDepthwiseWeights(filter, bias, selection) {
  const [height, width, channelCount] = filter.shape;
  const { outputChannels = range(channelCount) } = selection;
  const values = range(height * width).flatMap((tap) =>
    outputChannels.map((channel) => filter.values[tap * channelCount + channel]),
  );
  return {
    filter: { shape: [1, height, width, outputChannels.length], values: Uint16Array.from(values) },
    bias: selectBias(bias, outputChannels),
  };
}
