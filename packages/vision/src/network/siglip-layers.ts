import type { GraphBuilder } from './graph-builder.ts';

export const EMBEDDING_SIZE = 768;
export const ATTENTION_HEADS = { q_num_heads: 12, kv_num_heads: 12 };
const LAYER_COUNT = 12;

export function addMlp(graph: GraphBuilder, input: string, prefix: string): string {
  const hidden = graph.addNode('Gelu', [graph.addLinear(input, `${prefix}.fc1`)], { approximate: 'tanh' });
  return graph.addLinear(hidden, `${prefix}.fc2`);
}

/** Adds the pre-norm transformer that both towers use. `batchShape` is the sequence count and the token count. */
export function addEncoderLayers(
  graph: GraphBuilder,
  input: string,
  tower: 'vision_model' | 'text_model',
  batchShape: [number, number],
): string {
  let hidden = input;
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    const prefix = `${tower}.encoder.layers.${layerIndex}`;
    const normalized = graph.addLayerNorm(hidden, `${prefix}.layer_norm1`);
    const projections = ['q_proj', 'k_proj', 'v_proj'].map((name) =>
      graph.addReshape(graph.addLinear(normalized, `${prefix}.self_attn.${name}`), [
        ...batchShape,
        EMBEDDING_SIZE,
      ]),
    );
    const attention = graph.addReshape(graph.addNode('Attention', projections, ATTENTION_HEADS), [
      -1,
      EMBEDDING_SIZE,
    ]);
    hidden = graph.addNode('Add', [hidden, graph.addLinear(attention, `${prefix}.self_attn.out_proj`)]);
    const mlpInput = graph.addLayerNorm(hidden, `${prefix}.layer_norm2`);
    hidden = graph.addNode('Add', [hidden, addMlp(graph, mlpInput, `${prefix}.mlp`)]);
  }
  return hidden;
}
