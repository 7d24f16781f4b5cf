import difference from 'lodash/difference';
import range from 'lodash/range';

import { KEYPOINT } from '../../apps/mobile/src/domain/counting/keypoints';
import { createGraphBuilder } from './graphBuilder';
import { ACTIVATION, OPERATOR } from './tfliteSchema';
import { convertDenseWeights, convertDepthwiseWeights } from './weightLayout';

const COCO_KEYPOINTS = [
  'nose',
  ...['Eye', 'Ear', 'Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'].flatMap((part) => [
    `left${part}`,
    `right${part}`,
  ]),
];
const KEYPOINT_CHANNELS = Object.keys(KEYPOINT).map((name) => COCO_KEYPOINTS.indexOf(name));
// MoveNet stores vectors as (y, x); the app reads (x, y).
const VECTOR_CHANNELS = KEYPOINT_CHANNELS.flatMap((channel) => [2 * channel + 1, 2 * channel]);

// The first projection gives these channels of the first layer a weight of almost zero.
const UNUSED_STEM_CHANNELS = [3, 7, 11, 12, 13, 19, 26, 28];
const STEM_CHANNELS = difference(range(32), UNUSED_STEM_CHANNELS);

// Nodes are identified by the end of their name.
const NORMALIZED_IMAGE_NODE = '/sub_1';
const OUTPUT_NODES = {
  heatmaps: '/Sigmoid',
  centers: '/Sigmoid_1',
  regressions: '/kpt_regress_0/conv2d_6/BiasAdd',
};
const CONVOLUTION_OVERRIDES = {
  '/Conv1_relu/Relu6': { outputChannels: STEM_CHANNELS },
  '/expanded_conv_depthwise/depthwise': { outputChannels: STEM_CHANNELS },
  '/expanded_conv_project_BN/FusedBatchNormV3': { inputChannels: STEM_CHANNELS },
  '/kpt_heatmap_0/conv2d_5/BiasAdd': { outputChannels: KEYPOINT_CHANNELS },
  '/kpt_regress_0/conv2d_6/BiasAdd': { outputChannels: VECTOR_CHANNELS },
  // The centre and regression heads only select a person, for which every second cell is enough.
  '/separable_conv2d_3/separable_conv2d/depthwise': { stride: 2 },
  '/separable_conv2d_5/separable_conv2d/depthwise': { stride: 2 },
};

function getActivation({ attr }) {
  const fusedOperations = (attr.fused_ops?.list.s ?? []).map(atob);
  if (fusedOperations.includes('Relu6')) return ACTIVATION.relu6;
  return fusedOperations.includes('Relu') ? ACTIVATION.relu : ACTIVATION.none;
}

/**
 * Converts the convolutional part of MoveNet to a TFLite graph. Pixel normalisation and decoding
 * are left to the app's pipeline.
 */
export function convertMoveNet({ nodes, weights }, inputShape) {
  const graph = createGraphBuilder();
  const findNodeName = (suffix) => [...nodes.keys()].find((name) => name.endsWith(suffix));
  const overridesByNode = new Map(
    Object.entries(CONVOLUTION_OVERRIDES).map(([suffix, value]) => [findNodeName(suffix), value]),
  );
  const image = Object.assign(graph.addTensor({ shape: inputShape }), { name: 'image' });
  const tensorsByNode = new Map([[findNodeName(NORMALIZED_IMAGE_NODE), image]]);

  function convertConvolution(node, input) {
    const overrides = overridesByNode.get(node.name) ?? {};
    const [filter, bias] = node.input.slice(1).map((name) => weights.get(name));
    const isDepthwise = node.op.includes('Depthwise');
    return graph.addConvolution(isDepthwise ? OPERATOR.depthwiseConv2d : OPERATOR.conv2d, input, {
      ...(isDepthwise ? convertDepthwiseWeights : convertDenseWeights)(filter, bias, overrides),
      stride: overrides.stride ?? Number(node.attr.strides.list.i[1]),
      activation: getActivation(node),
    });
  }

  function convertNode(node) {
    const input = getNodeOutput(node.input[0]);
    switch (node.op) {
      case '_FusedConv2D':
      case 'DepthwiseConv2dNative':
      case 'FusedDepthwiseConv2dNative':
        return convertConvolution(node, input);
      case 'AddV2':
        return graph.addSum(input, getNodeOutput(node.input[1]));
      case 'ResizeBilinear':
        return graph.addUpsampling(input);
      case 'Sigmoid':
        return graph.addSigmoid(input);
      default:
        throw new Error(`Node ${node.name} has the unsupported operation ${node.op}`);
    }
  }

  function getNodeOutput(name) {
    if (!tensorsByNode.has(name)) tensorsByNode.set(name, convertNode(nodes.get(name)));
    return tensorsByNode.get(name);
  }

  const outputs = Object.entries(OUTPUT_NODES).map(([name, suffix]) =>
    Object.assign(getNodeOutput(findNodeName(suffix)), { name }),
  );
  return { tensors: graph.tensors, operators: graph.operators, inputs: [image], outputs };
}
