import { errorResponseSchema } from '@meal-logging/domain';
import { createNanoEvents } from 'nanoevents';
import type { Schema } from 'yup';
import { AppError } from '../app-error';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  body?: FormData | object;
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

type TokenRejectionListener = (token: string, code: 'unauthorized' | 'account_deleted') => void;

function createRequestInit({ method, token, body, idempotencyKey }: ApiRequest): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (idempotencyKey) headers['Idempotency-Key'] = idempotencyKey;
  if (body === undefined || body instanceof FormData) return { method, headers, body };
  return { method, headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

function parseBody<Body>(text: string, schema: Schema<Body>, response: Response): Body {
  try {
    return schema.validateSync(JSON.parse(text));
  } catch (error) {
    // An error status without the API's error body comes from a proxy in front of the server.
    const code = response.ok ? 'invalid_response' : 'server_unreachable';
    throw new AppError(code, `Unexpected body in a response with status ${response.status}`, error);
  }
}

/** Every failure is an AppError. The token is a parameter of each request, never state of the client. */
export class ApiClient {
  private readonly emitter = createNanoEvents<{ tokenRejection: TokenRejectionListener }>();

  constructor(
    private readonly baseUrl: string,
    private readonly fetchResponse: (url: string, init: RequestInit) => Promise<Response> = (url, init) =>
      fetch(url, init),
  ) {}

  subscribeToTokenRejections(listener: TokenRejectionListener): () => void {
    return this.emitter.on('tokenRejection', listener);
  }

  requestJson<Body>(request: ApiRequest, schema: Schema<Body>): Promise<Body> {
    return this.request(request, async (response) => parseBody(await response.text(), schema, response));
  }

  async send(request: ApiRequest): Promise<void> {
    await this.request(request, (response) => response.text());
  }

  /** The timeout covers `readBody` too. */
  async request<Body>(request: ApiRequest, readBody: (response: Response) => Promise<Body>): Promise<Body> {
    const { path, token, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const init = {
        ...createRequestInit(request),
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      };
      const response = await this.fetchResponse(this.baseUrl + path, init);
      if (response.ok) return await readBody(response);

      const { code, message } = parseBody(await response.text(), errorResponseSchema, response).error;
      if (token && (code === 'unauthorized' || code === 'account_deleted')) {
        this.emitter.emit('tokenRejection', token, code);
      }
      throw new AppError(code, message);
    } catch (error) {
      if (signal?.aborted) throw AppError.wrap(error, 'canceled');
      throw AppError.wrap(error, timeoutSignal.aborted ? 'request_timeout' : 'server_unreachable');
    }
  }
}
