import type { InferenceSession } from 'onnxruntime-node';
import type { Weights } from '../weights/safetensors.ts';
import { GraphBuilder } from './graph-builder.ts';

const DINO_PATCH_SIZE = 14;
export const DINO_GRID_SIZE = 16;
const WIDTH = 384;
const LAYER_COUNT = 12;
const ATTENTION_HEADS = { q_num_heads: 6, kv_num_heads: 6 };
const TRAINED_GRID_SIZE = 37;
/** The ninth layer has sharper edges, and the last one knows more about what a patch shows. */
const FEATURE_LAYER_INDICES = [8, 11];
export const FEATURE_SIZE = WIDTH * FEATURE_LAYER_INDICES.length;

function addResizedPositions(graph: GraphBuilder, positions: string): string {
  const planes = graph.addReshape(graph.addNode('Transpose', [positions]), [
    1,
    WIDTH,
    TRAINED_GRID_SIZE,
    TRAINED_GRID_SIZE,
  ]);
  const shape = graph.addIntegers([1, WIDTH, DINO_GRID_SIZE, DINO_GRID_SIZE]);
  const resized = graph.addNode('Resize', [planes, '', '', shape], { mode: 'linear' });
  return graph.addNode('Transpose', [graph.addReshape(resized, [WIDTH, -1])]);
}

function addLayer(graph: GraphBuilder, input: string, prefix: string): string {
  const addResidual = (hidden: string, update: string, scaleName: string): string =>
    graph.addNode('Add', [
      hidden,
      graph.addNode('Mul', [update, graph.addWeight(`${prefix}.${scaleName}.lambda1`)]),
    ]);
  const normalized = graph.addLayerNorm(input, `${prefix}.norm1`);
  const projections = ['query', 'key', 'value'].map((name) =>
    graph.addReshape(graph.addLinear(normalized, `${prefix}.attention.attention.${name}`), [1, -1, WIDTH]),
  );
  const attention = graph.addReshape(graph.addNode('Attention', projections, ATTENTION_HEADS), [-1, WIDTH]);
  const hidden = addResidual(
    input,
    graph.addLinear(attention, `${prefix}.attention.output.dense`),
    'layer_scale1',
  );
  const expanded = graph.addLinear(graph.addLayerNorm(hidden, `${prefix}.norm2`), `${prefix}.mlp.fc1`);
  return addResidual(
    hidden,
    graph.addLinear(graph.addNode('Gelu', [expanded]), `${prefix}.mlp.fc2`),
    'layer_scale2',
  );
}

/** DINOv2-small: `pixels` to `features`, one unit row of FEATURE_SIZE values per patch. */
export function createDinoSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const sliceRows = (rows: string, start: number, count: number): string =>
    graph.addNode('Slice', [rows, graph.addIntegers([start]), graph.addIntegers([start + count])]);
  const positions = graph.addReshape(graph.addWeight('embeddings.position_embeddings'), [-1, WIDTH]);
  const patches = graph.addNode('Add', [
    graph.addPatchProjection('embeddings.patch_embeddings.projection', DINO_PATCH_SIZE, WIDTH),
    addResizedPositions(graph, sliceRows(positions, 1, TRAINED_GRID_SIZE ** 2)),
  ]);
  const classToken = graph.addNode('Add', [
    graph.addReshape(graph.addWeight('embeddings.cls_token'), [1, WIDTH]),
    sliceRows(positions, 0, 1),
  ]);
  let hidden = graph.addNode('Concat', [classToken, patches], { axis: 0 });
  const layers = Array.from(
    { length: LAYER_COUNT },
    (_, index) => (hidden = addLayer(graph, hidden, `encoder.layer.${index}`)),
  );
  const parts = FEATURE_LAYER_INDICES.map((index) =>
    graph.addNode('LpNormalization', [graph.addLayerNorm(layers[index]!, 'layernorm')]),
  );
  const features = graph.addNode('LpNormalization', [graph.addNode('Concat', parts, { axis: 1 })]);
  return graph.createSession({ features: sliceRows(features, 1, DINO_GRID_SIZE ** 2) });
}
