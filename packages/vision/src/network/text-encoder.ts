import { readFile } from 'node:fs/promises';
import { Tokenizer } from '@huggingface/tokenizers';
import { TensorProto_DataType as DataType } from 'onnx-buf';
import { Tensor } from 'onnxruntime-node';
import { normalizeVector, splitRows } from '../math/vectors.ts';
import type { EmbeddedModelOptions } from '../types.ts';
import { ensureModelFile } from '../weights/download.ts';
import { TEXT_WEIGHTS, TOKENIZER } from '../weights/model-files.ts';
import { loadWeights } from '../weights/safetensors.ts';
import { GraphBuilder } from './graph-builder.ts';
import { addEncoderLayers, EMBEDDING_SIZE } from './siglip-layers.ts';

const TOKEN_COUNT = 64;

/** Returns one unit vector per prompt. */
export type TextEncoder = (prompts: string[]) => Promise<Float32Array[]>;

export async function loadTextEncoder(options: EmbeddedModelOptions): Promise<TextEncoder> {
  const tokenizerJson = await readFile(await ensureModelFile(TOKENIZER, options), 'utf8');
  const tokenizer = new Tokenizer(JSON.parse(tokenizerJson), {});

  const graph = new GraphBuilder(await loadWeights(TEXT_WEIGHTS, options));
  const tokens = graph.addNode('Gather', [
    graph.addWeight('text_model.embeddings.token_embedding.weight'),
    graph.addInput('tokenIds', DataType.INT32),
  ]);
  const positions = graph.addWeight('text_model.embeddings.position_embedding.weight');
  const input = graph.addReshape(graph.addNode('Add', [tokens, positions]), [-1, EMBEDDING_SIZE]);
  const output = addEncoderLayers(graph, input, 'text_model', [-1, TOKEN_COUNT]);
  const sequences = graph.addReshape(output, [-1, TOKEN_COUNT, EMBEDDING_SIZE]);
  const lastTokens = graph.addNode('Gather', [sequences, graph.addIntegers([TOKEN_COUNT - 1])], { axis: 1 });
  const pooled = graph.addLayerNorm(
    graph.addReshape(lastTokens, [-1, EMBEDDING_SIZE]),
    'text_model.final_layer_norm',
  );
  const session = await graph.createSession({ embeddings: graph.addLinear(pooled, 'text_model.head') });

  return async (prompts) => {
    // The model was trained on lower-case text, padded with id 0 and without an attention mask.
    const tokenIds = new Int32Array(prompts.length * TOKEN_COUNT);
    prompts.forEach((prompt, promptIndex) => {
      const { ids } = tokenizer.encode(prompt.toLowerCase());
      if (ids.length > TOKEN_COUNT) {
        throw new Error(`prompt must have at most ${TOKEN_COUNT} tokens, received ${ids.length}: ${prompt}`);
      }
      tokenIds.set(ids, promptIndex * TOKEN_COUNT);
    });
    const { embeddings } = await session.run({
      tokenIds: new Tensor(tokenIds, [prompts.length, TOKEN_COUNT]),
    });
    return splitRows(embeddings!.data as Float32Array, EMBEDDING_SIZE).map(normalizeVector);
  };
}
