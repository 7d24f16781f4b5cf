import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function readWeights({ paths, weights }, directory) {
  const bytes = Buffer.concat(paths.map((path) => readFileSync(join(directory, path))));
  const weightsByName = new Map();
  let byteOffset = 0;
  for (const { name, shape, quantization } of weights) {
    // Float weights are stored as float16, and are copied as bit patterns without decoding.
    const ArrayType = quantization?.dtype === 'float16' ? Uint16Array : Int32Array;
    const byteLength = shape.reduce((total, size) => total * size, ArrayType.BYTES_PER_ELEMENT);
    const alignedBytes = Uint8Array.from(bytes.subarray(byteOffset, byteOffset + byteLength));
    weightsByName.set(name, { shape, values: new ArrayType(alignedBytes.buffer) });
    byteOffset += byteLength;
  }
  return weightsByName;
}

/** Reads a TensorFlow.js graph model. Both returned maps are keyed by node name. */
export function readTfjsGraph(jsonPath) {
  const { modelTopology, weightsManifest } = JSON.parse(readFileSync(jsonPath, 'utf8'));
  return {
    nodes: new Map(modelTopology.node.map((node) => [node.name, node])),
    weights: readWeights(weightsManifest[0], dirname(jsonPath)),
  };
}
