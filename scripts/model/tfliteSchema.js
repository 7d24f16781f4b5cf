// The parts of tensorflow/lite/schema/schema.fbs that the model uses. A table is an object of
// field name to [slot, FlatBuffers type].

export const SCHEMA_VERSION = 3;
export const FILE_IDENTIFIER = 'TFL3';

export const TENSOR_TYPE = { float32: 0, float16: 1, int32: 2 };
export const ACTIVATION = { none: 0, relu: 1, relu6: 3 };

export const MODEL_TABLE = {
  version: [0, 'Int32'],
  operatorCodes: [1, 'Offset'],
  subgraphs: [2, 'Offset'],
  description: [3, 'Offset'],
  buffers: [4, 'Offset'],
};
export const OPERATOR_CODE_TABLE = {
  deprecatedBuiltinCode: [0, 'Int8'],
  version: [2, 'Int32'],
  builtinCode: [3, 'Int32'],
};
export const SUBGRAPH_TABLE = {
  tensors: [0, 'Offset'],
  inputs: [1, 'Offset'],
  outputs: [2, 'Offset'],
  operators: [3, 'Offset'],
  name: [4, 'Offset'],
};
export const TENSOR_TABLE = {
  shape: [0, 'Offset'],
  type: [1, 'Int8'],
  buffer: [2, 'Int32'],
  name: [3, 'Offset'],
};
export const OPERATOR_TABLE = {
  opcodeIndex: [0, 'Int32'],
  inputs: [1, 'Offset'],
  outputs: [2, 'Offset'],
  optionsType: [3, 'Int8'],
  options: [4, 'Offset'],
};
export const BUFFER_TABLE = { data: [0, 'Offset'] };

// Convolutions keep the default padding, SAME.
const STRIDE_FIELDS = { strideWidth: [1, 'Int32'], strideHeight: [2, 'Int32'] };

export const OPERATOR = {
  add: { code: 0, version: 1, optionsType: 11, optionsTable: {} },
  conv2d: {
    code: 3,
    version: 1,
    optionsType: 1,
    optionsTable: { ...STRIDE_FIELDS, activation: [3, 'Int8'] },
  },
  depthwiseConv2d: {
    code: 4,
    version: 1,
    optionsType: 2,
    optionsTable: { ...STRIDE_FIELDS, depthMultiplier: [3, 'Int32'], activation: [4, 'Int8'] },
  },
  dequantize: { code: 6, version: 3 },
  logistic: { code: 14, version: 1 },
  resizeBilinear: {
    code: 23,
    version: 3,
    optionsType: 15,
    optionsTable: { halfPixelCenters: [3, 'Int8'] },
  },
};
