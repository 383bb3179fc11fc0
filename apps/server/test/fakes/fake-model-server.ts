import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';
import type OpenAI from 'openai';

export interface ModelResponse {
  statusCode: number;
  body: unknown;
}

interface ModelRequest {
  body: OpenAI.ChatCompletionCreateParams;
  authorization: string | undefined;
  /** Resolves when the response is sent or the client disconnects. */
  closed: Promise<unknown>;
}

type Responder = (request: ModelRequest) => ModelResponse | Promise<ModelResponse>;

/** The default reply: two foods on the first photo. */
export const SAMPLE_FOODS = [
  {
    name: 'Bibimbap',
    grams: 450,
    kcal: 620,
    carbsG: 90,
    proteinG: 22,
    fatG: 18,
    photoIndex: 0,
    x: 420,
    y: 550,
    confidence: 0.8,
  },
  {
    name: 'Fried egg',
    grams: 100,
    kcal: 196,
    carbsG: 1,
    proteinG: 14,
    fatG: 15,
    photoIndex: 0,
    x: 750,
    y: 250,
    confidence: 0.6,
  },
];

export function createCompletion(content: string | null, finishReason = 'stop'): ModelResponse {
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  return { statusCode: 200, body: { object: 'chat.completion', choices: [choice] } };
}

export function createFoodsCompletion(foods: unknown[] = SAMPLE_FOODS) {
  return createCompletion(JSON.stringify({ foods }));
}

function createDefaultCompletion({ body: { response_format: format } }: ModelRequest) {
  const isMealChoice = format?.type === 'json_schema' && format.json_schema.name === 'meal_choices';
  return isMealChoice ? createCompletion('{"choices":[0,1,2]}') : createFoodsCompletion();
}

/** Returns the JSON object that ends the user message. */
export function readPromptData({ body }: ModelRequest) {
  const parts = body.messages.at(-1)?.content as OpenAI.ChatCompletionContentPartText[];
  return JSON.parse(parts.at(-1)?.text ?? '');
}

export function createErrorResponse(statusCode: number, type = 'server_error'): ModelResponse {
  return { statusCode, body: { error: { code: statusCode, type, message: type } } };
}

/** Starts a scriptable OpenAI-compatible server on loopback. */
export async function startFakeModelServer() {
  const queuedResponders: Responder[] = [];
  const app = Fastify({ bodyLimit: 50 * 1024 * 1024, forceCloseConnections: true });

  app.get('/v1/models', (_request, reply) =>
    reply.code(server.modelsResponse.statusCode).send(server.modelsResponse.body),
  );
  app.post<{ Body: ModelRequest['body'] }>('/v1/chat/completions', async ({ body, headers }, reply) => {
    const request = { body, authorization: headers.authorization, closed: once(reply.raw, 'close') };
    server.requests.push(request);
    const response = await (queuedResponders.shift() ?? server.defaultResponder)(request);
    return reply.code(response.statusCode).type('application/json').send(response.body);
  });

  const server = {
    /** The variables that point an API server at this one. */
    environment: {
      MODEL_BASE_URL: `${await app.listen({ host: '127.0.0.1', port: 0 })}/v1`,
      MODEL_NAME: 'test-model',
    },
    requests: [] as ModelRequest[],
    modelsResponse: { statusCode: 200, body: { object: 'list', data: [] } } as ModelResponse,
    /** Answers each request for which nothing is queued. */
    defaultResponder: createDefaultCompletion as Responder,

    /** Answers one request with `response`. */
    enqueueResponse(response: ModelResponse) {
      queuedResponders.push(() => response);
    },

    /** Leaves one request unanswered until `sendResponse` is called. */
    deferResponse() {
      const events = new EventEmitter();
      const response = once(events, 'response');
      queuedResponders.push(async (request) => {
        events.emit('request', request);
        return (await response)[0];
      });
      return {
        receivedRequest: once(events, 'request').then(([request]) => request as ModelRequest),
        sendResponse: (modelResponse = createFoodsCompletion()) => events.emit('response', modelResponse),
      };
    },

    close: () => app.close(),
  };
  return server;
}
