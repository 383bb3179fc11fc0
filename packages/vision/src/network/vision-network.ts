import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { joinRows, normalizeVector, splitRows } from '../math/vectors.ts';
import { ModelError } from '../types.ts';
import type { Weights } from '../weights/safetensors.ts';
import { GraphBuilder } from './graph-builder.ts';
import { addEncoderLayers, addMlp, ATTENTION_HEADS, EMBEDDING_SIZE } from './siglip-layers.ts';

export const INPUT_SIZE = 224;
export const GRID_SIZE = 14;
export const PATCH_COUNT = GRID_SIZE ** 2;
/** Patches of the eighth layer still describe their own location; later ones mix in the whole image. */
const FEATURE_LAYER_INDEX = 7;

/** Each array has one row per patch. */
export interface PatchEncoding {
  features: Float32Array;
  keys: Float32Array;
  values: Float32Array;
}

export interface VisionNetwork {
  /** `pixels` holds three planes of INPUT_SIZE x INPUT_SIZE values from -1 to 1. */
  encodePatches(pixels: Float32Array): Promise<PatchEncoding>;
  /** Returns one unit embedding per mask. A mask has a weight from 0 to 1 for each patch. */
  poolPatches(encoding: PatchEncoding, masks: Float32Array[]): Promise<Float32Array[]>;
  /** Returns the dot products of each of `rows` with every row of `matrix`. */
  multiplyRows(rows: Float32Array[], matrix: Float32Array): Promise<Float32Array[]>;
}

/** The pooling head stores its query, key and value projections as thirds of one tensor. */
function addHeadProjection(graph: GraphBuilder, input: string, index: number): string {
  const parameters = ['in_proj_weight', 'in_proj_bias'].map((name) =>
    graph.addWeight(`vision_model.head.attention.${name}`, { index, count: 3 }),
  );
  return graph.addNode('Gemm', [input, ...parameters], { transB: 1 });
}

function createEncoderSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const [kernel, bias, positions] = [
    'patch_embedding.weight',
    'patch_embedding.bias',
    'position_embedding.weight',
  ].map((name) => graph.addWeight(`vision_model.embeddings.${name}`));
  const stride = INPUT_SIZE / GRID_SIZE;
  const planes = graph.addNode('Conv', [graph.addInput('pixels'), kernel!, bias!], {
    strides: [stride, stride],
  });
  const patches = graph.addNode('Transpose', [graph.addReshape(planes, [EMBEDDING_SIZE, PATCH_COUNT])]);
  const layers = addEncoderLayers(
    graph,
    graph.addNode('Add', [patches, positions!]),
    'vision_model',
    PATCH_COUNT,
  );
  const output = graph.addLayerNorm(layers.at(-1)!, 'vision_model.post_layernorm');
  return graph.createSession({
    features: layers[FEATURE_LAYER_INDEX]!,
    keys: addHeadProjection(graph, output, 1),
    values: addHeadProjection(graph, output, 2),
  });
}

/** The attention-pooling head as its own graph, so that one encoder pass gives an embedding for any region. */
function createPoolingSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const masks = graph.addInput('masks');
  const probe = graph.addReshape(graph.addWeight('vision_model.head.probe'), [1, EMBEDDING_SIZE]);
  const maskCount = graph.addNode('Shape', [masks], { end: 1 });
  const queryShape = graph.addNode('Concat', [maskCount, graph.addIntegers([EMBEDDING_SIZE])], { axis: 0 });
  const queries = graph.addNode('Expand', [addHeadProjection(graph, probe, 0), queryShape]);
  const sequences = [queries, graph.addInput('keys'), graph.addInput('values')].map((rows) =>
    graph.addReshape(rows, [1, -1, EMBEDDING_SIZE]),
  );
  const attention = graph.addNode(
    'Attention',
    [...sequences, graph.addNode('Log', [masks])],
    ATTENTION_HEADS,
  );
  const pooled = graph.addLinear(
    graph.addReshape(attention, [-1, EMBEDDING_SIZE]),
    'vision_model.head.attention.out_proj',
  );
  const residual = addMlp(
    graph,
    graph.addLayerNorm(pooled, 'vision_model.head.layernorm'),
    'vision_model.head.mlp',
  );
  return graph.createSession({ embeddings: graph.addNode('Add', [pooled, residual]) });
}

function createProductSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const product = graph.addNode('Gemm', [graph.addInput('rows'), graph.addInput('matrix')], { transB: 1 });
  return graph.createSession({ product });
}

function createMatrixTensor(data: Float32Array, columnCount: number): Tensor {
  return new Tensor(data, [data.length / columnCount, columnCount]);
}

function getFloats(tensor: Tensor | undefined): Float32Array {
  return tensor!.data as Float32Array;
}

export async function createVisionNetwork(weights: Weights): Promise<VisionNetwork> {
  const encoderSession = await createEncoderSession(weights);
  const poolingSession = await createPoolingSession(weights);
  const productSession = await createProductSession(weights);
  return {
    async encodePatches(pixels) {
      const { features, keys, values } = await encoderSession.run({
        pixels: new Tensor(pixels, [1, 3, INPUT_SIZE, INPUT_SIZE]),
      });
      return { features: getFloats(features), keys: getFloats(keys), values: getFloats(values) };
    },
    async poolPatches({ keys, values }, masks) {
      const { embeddings } = await poolingSession.run({
        masks: createMatrixTensor(joinRows(masks), PATCH_COUNT),
        keys: createMatrixTensor(keys, EMBEDDING_SIZE),
        values: createMatrixTensor(values, EMBEDDING_SIZE),
      });
      // Damaged weights load without an error.
      if (getFloats(embeddings).includes(NaN))
        throw new ModelError('model_unavailable', 'The vision network returned NaN');
      return splitRows(getFloats(embeddings), EMBEDDING_SIZE).map(normalizeVector);
    },
    async multiplyRows(rows, matrix) {
      const columnCount = rows[0]!.length;
      const { product } = await productSession.run({
        rows: createMatrixTensor(joinRows(rows), columnCount),
        matrix: createMatrixTensor(matrix, columnCount),
      });
      return splitRows(getFloats(product), matrix.length / columnCount);
    },
  };
}
