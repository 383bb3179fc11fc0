import type { InferenceSession } from 'onnxruntime-node';
import type { Weights } from '../weights/safetensors.ts';
import { GraphBuilder } from './graph-builder.ts';
import { addEncoderLayers, addMlp, ATTENTION_HEADS, EMBEDDING_SIZE } from './siglip-layers.ts';

const SIGLIP_PATCH_SIZE = 16;
export const SIGLIP_GRID_SIZE = 14;

/** The pooling head stores its query, key and value projections as thirds of one tensor. */
function addHeadProjection(graph: GraphBuilder, input: string, index: number): string {
  const parameters = ['in_proj_weight', 'in_proj_bias'].map((name) =>
    graph.addWeight(`vision_model.head.attention.${name}`, { index, count: 3 }),
  );
  return graph.addNode('Gemm', [input, ...parameters], { transB: 1 });
}

/** The vision tower: `pixels` to the pooling head's `keys` and `values`, one row per patch. */
export function createEncoderSession(weights: Weights): Promise<InferenceSession> {
  const graph = new GraphBuilder(weights);
  const patches = graph.addNode('Add', [
    graph.addPatchProjection('vision_model.embeddings.patch_embedding', SIGLIP_PATCH_SIZE, EMBEDDING_SIZE),
    graph.addWeight('vision_model.embeddings.position_embedding.weight'),
  ]);
  const hidden = addEncoderLayers(graph, patches, 'vision_model', [1, -1]);
  const output = graph.addLayerNorm(hidden, 'vision_model.post_layernorm');
  return graph.createSession({
    keys: addHeadProjection(graph, output, 1),
    values: addHeadProjection(graph, output, 2),
  });
}

/** The attention-pooling head as its own graph, so that one encoder pass gives an embedding for any region. */
export function createPoolingSession(weights: Weights): Promise<InferenceSession> {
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
