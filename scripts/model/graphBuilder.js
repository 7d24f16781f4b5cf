import { OPERATOR, TENSOR_TYPE } from './tfliteSchema';

/** Builds a TFLite graph of NHWC tensors. Each `add` function returns its output tensor. */
export function createGraphBuilder() {
  const tensors = [];
  const operators = [];

  function addTensor({ shape, values, type = TENSOR_TYPE.float32 }) {
    const index = tensors.length;
    tensors.push({ index, name: `tensor_${index}`, shape, type, values });
    return tensors[index];
  }

  function addOperator(kind, inputs, shape, options = {}) {
    const output = addTensor({ shape });
    operators.push({ kind, inputs, output, options });
    return output;
  }

  function addFloat16Constant(weight) {
    const constant = addTensor({ ...weight, type: TENSOR_TYPE.float16 });
    return addOperator(OPERATOR.dequantize, [constant], weight.shape);
  }

  function addConvolution(kind, input, { filter, bias, stride, activation }) {
    const [, height, width] = input.shape;
    return addOperator(
      kind,
      [input, addFloat16Constant(filter), addFloat16Constant(bias)],
      [1, Math.ceil(height / stride), Math.ceil(width / stride), bias.values.length],
      {
        strideWidth: stride,
        strideHeight: stride,
        activation,
        ...(kind === OPERATOR.depthwiseConv2d && { depthMultiplier: 1 }),
      },
    );
  }

  function addUpsampling(input) {
    const [, height, width, channelCount] = input.shape;
    const size = [2 * height, 2 * width];
    const sizeTensor = addTensor({
      shape: [2],
      values: Int32Array.from(size),
      type: TENSOR_TYPE.int32,
    });
    return addOperator(OPERATOR.resizeBilinear, [input, sizeTensor], [1, ...size, channelCount], {
      halfPixelCenters: 1,
    });
  }

  return {
    tensors,
    operators,
    addTensor,
    addConvolution,
    addUpsampling,
    addSum: (left, right) => addOperator(OPERATOR.add, [left, right], left.shape),
    addSigmoid: (input) => addOperator(OPERATOR.logistic, [input], input.shape),
  };
}
