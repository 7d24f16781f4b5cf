import { Builder } from 'flatbuffers';

import {
  BUFFER_TABLE,
  FILE_IDENTIFIER,
  MODEL_TABLE,
  OPERATOR_CODE_TABLE,
  OPERATOR_TABLE,
  SCHEMA_VERSION,
  SUBGRAPH_TABLE,
  TENSOR_TABLE,
} from './tfliteSchema';

const BUFFER_ALIGNMENT = 16;

function writeTable(builder, table, values) {
  builder.startObject(Math.max(-1, ...Object.values(table).map(([slot]) => slot)) + 1);
  for (const [name, value] of Object.entries(values)) {
    const [slot, type] = table[name];
    builder[`addField${type}`](slot, value, 0);
  }
  return builder.endObject();
}

/** @param {'Int32' | 'Offset'} type */
function writeVector(builder, type, values) {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) builder[`add${type}`](value);
  return builder.endVector();
}

function writeBuffer(builder, values) {
  const bytes = new Uint8Array(values.buffer);
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  for (const byte of bytes.toReversed()) builder.writeInt8(byte);
  return writeTable(builder, BUFFER_TABLE, { data: builder.endVector() });
}

function writeTensor(builder, { name, shape, type }, bufferIndex) {
  return writeTable(builder, TENSOR_TABLE, {
    shape: writeVector(builder, 'Int32', shape),
    type,
    buffer: bufferIndex,
    name: builder.createString(name),
  });
}

function writeOperator(builder, { kind, inputs, output, options }, opcodeIndex) {
  return writeTable(builder, OPERATOR_TABLE, {
    opcodeIndex,
    inputs: writeTensorIndices(builder, inputs),
    outputs: writeTensorIndices(builder, [output]),
    ...(kind.optionsTable && {
      optionsType: kind.optionsType,
      options: writeTable(builder, kind.optionsTable, options),
    }),
  });
}

function writeOperatorCode(builder, { code, version }) {
  return writeTable(builder, OPERATOR_CODE_TABLE, {
    deprecatedBuiltinCode: code,
    version,
    builtinCode: code,
  });
}

function writeTensorIndices(builder, tensors) {
  const indices = tensors.map(({ index }) => index);
  return writeVector(builder, 'Int32', indices);
}

/** Serialises the graph that convertMoveNet returns as the bytes of a .tflite file. */
export function serializeTflite({ tensors, operators, inputs, outputs }, description) {
  const builder = new Builder();
  const writeEach = (items, writeItem) => writeVector(builder, 'Offset', items.map(writeItem));
  const constants = tensors.filter(({ values }) => values);
  const operatorKinds = [...new Set(operators.map(({ kind }) => kind))];

  // Buffer 0 is empty by convention, and every non-constant tensor refers to it.
  const buffers = writeVector(builder, 'Offset', [
    writeTable(builder, BUFFER_TABLE, {}),
    ...constants.map(({ values }) => writeBuffer(builder, values)),
  ]);
  const subgraph = writeTable(builder, SUBGRAPH_TABLE, {
    tensors: writeEach(tensors, (tensor) =>
      writeTensor(builder, tensor, constants.indexOf(tensor) + 1),
    ),
    inputs: writeTensorIndices(builder, inputs),
    outputs: writeTensorIndices(builder, outputs),
    operators: writeEach(operators, (operator) =>
      writeOperator(builder, operator, operatorKinds.indexOf(operator.kind)),
    ),
    name: builder.createString('main'),
  });
  const model = writeTable(builder, MODEL_TABLE, {
    version: SCHEMA_VERSION,
    operatorCodes: writeEach(operatorKinds, (kind) => writeOperatorCode(builder, kind)),
    subgraphs: writeVector(builder, 'Offset', [subgraph]),
    description: builder.createString(description),
    buffers,
  });
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
