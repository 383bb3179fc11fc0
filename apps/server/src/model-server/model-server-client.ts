import type { ModelStatus } from '@meal-logging/domain';
import OpenAI, { APIError } from 'openai';
import { ApiError } from '../api-error.ts';
import type { Config } from '../config.ts';

export type ContentPart = OpenAI.ChatCompletionContentPart;

export interface JsonCompletionRequest {
  /** Must describe the reply's fields, since llama-server does not show `schema` to the model. */
  instructions: string;
  /** Sent as one user message, because Ollama drops earlier ones when the context overflows. */
  content: ContentPart[];
  schemaName: string;
  schema: Record<string, unknown>;
  maxTokens: number;
}

/** The one adapter for the operator's OpenAI-compatible server. */
export interface ModelServerClient {
  getStatus(): Promise<ModelStatus>;
  /** Returns the reply parsed but not validated. Only `signal` limits the time: see `runWithModelTimeout`. */
  completeJson(request: JsonCompletionRequest, signal: AbortSignal): Promise<unknown>;
}

const STATUS_TIMEOUT_MS = 1000;
/** llama-server and vLLM read this field, which the OpenAI API lacks. */
const DISABLE_THINKING = { chat_template_kwargs: { enable_thinking: false } };

function convertRequestError(error: unknown): ApiError {
  if (error instanceof SyntaxError) return new ApiError('invalid_model_reply', 'the response is not JSON');
  if (!(error instanceof APIError) || error.status === undefined) {
    return new ApiError('model_unavailable', 'the connection to the model server failed', { cause: error });
  }
  // The server's own message is left out, since it can quote the prompt.
  const message = `the model server answered with status ${error.status}`;
  if (error.status === 503 && error.type === 'unavailable_error')
    return new ApiError('model_loading', message);
  if ([429, 503].includes(error.status)) return new ApiError('model_busy', message);
  if (error.type === 'exceed_context_size_error') {
    return new ApiError('invalid_model_reply', `${message}: the request exceeds its context size`);
  }
  const isUnavailable = [401, 403, 404, 502, 504].includes(error.status);
  return new ApiError(isUnavailable ? 'model_unavailable' : 'invalid_model_reply', message);
}

function parseCompletion(completion: Partial<OpenAI.ChatCompletion> | null): unknown {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason !== 'stop') {
    throw new ApiError(
      'invalid_model_reply',
      `finish_reason must be stop, received ${choice?.finish_reason}`,
    );
  }
  try {
    // A reasoning block, a sentence or a code fence may surround the object.
    const text = (choice.message.content ?? '').split('</think>').at(-1) ?? '';
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    throw new ApiError('invalid_model_reply', "the model's reply contains no JSON object");
  }
}

/** Returns null when MODEL_BASE_URL is unset. */
export function createModelServerClient({
  MODEL_BASE_URL,
  MODEL_NAME = '',
  MODEL_API_KEY,
}: Pick<Config, 'MODEL_BASE_URL' | 'MODEL_NAME' | 'MODEL_API_KEY'>): ModelServerClient | null {
  if (!MODEL_BASE_URL) return null;
  const client = new OpenAI({
    baseURL: MODEL_BASE_URL,
    // The constructor requires a key; a server without authentication ignores it.
    apiKey: MODEL_API_KEY ?? 'none',
    maxRetries: 0,
    // These would otherwise come from OPENAI_* variables, and the debug log prints prompts.
    organization: null,
    project: null,
    logLevel: 'off',
  });

  return {
    getStatus: () =>
      client.models.list({ signal: AbortSignal.timeout(STATUS_TIMEOUT_MS) }).then(
        () => 'ready',
        (error: unknown) => (convertRequestError(error).code === 'model_loading' ? 'loading' : 'unavailable'),
      ),

    async completeJson({ instructions, content, schemaName, schema, maxTokens }, signal) {
      const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model: MODEL_NAME,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content },
        ],
        response_format: { type: 'json_schema', json_schema: { name: schemaName, schema } },
        max_tokens: maxTokens,
        temperature: 0.2,
        reasoning_effort: 'none',
        ...DISABLE_THINKING,
      };
      const completion = await client.chat.completions.create(body, { signal }).catch((error: unknown) => {
        throw signal.aborted ? signal.reason : convertRequestError(error);
      });
      return parseCompletion(completion);
    },
  };
}
