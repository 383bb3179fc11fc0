import {
  challengeResponseSchema,
  sessionResponseSchema,
  type ChallengeResponse,
  type CodeRequest,
  type DeleteAccountRequest,
  type RefreshRequest,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
  type VerifyCodeRequest,
} from '@meal-logging/domain';
import type { Schema } from 'yup';
import { AppError, getErrorCode, type ErrorCode } from '../app-error';
import type { ApiClient } from './api-client';

export interface AuthService {
  signUp(request: SignUpRequest): Promise<ChallengeResponse>;
  requestCode(request: CodeRequest): Promise<ChallengeResponse>;
  verifyCode(request: VerifyCodeRequest): Promise<SessionResponse>;
  signIn(request: SignInRequest): Promise<SessionResponse>;
  refresh(token: string, request: RefreshRequest): Promise<void>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string, request: DeleteAccountRequest): Promise<void>;
}

const UNREACHABLE_CODES: ErrorCode[] = ['server_unreachable', 'request_timeout', 'database_unavailable'];

export function createHttpAuthService(apiClient: ApiClient): AuthService {
  async function postCredentials<Body>(path: string, body: object, schema: Schema<Body>): Promise<Body> {
    try {
      return await apiClient.requestJson({ method: 'POST', path, body }, schema);
    } catch (error) {
      if (!UNREACHABLE_CODES.includes(getErrorCode(error))) throw error;
      throw new AppError('sign_in_unreachable', `POST ${path} got no usable response`, error);
    }
  }

  return {
    signUp: (body) => postCredentials('/auth/sign-up', body, challengeResponseSchema),
    requestCode: (body) => postCredentials('/auth/request-code', body, challengeResponseSchema),
    verifyCode: (body) => postCredentials('/auth/verify-code', body, sessionResponseSchema),
    signIn: (body) => postCredentials('/auth/sign-in', body, sessionResponseSchema),
    refresh: (token, body) => apiClient.send({ method: 'POST', path: '/auth/refresh', token, body }),
    signOut: (token) => apiClient.send({ method: 'POST', path: '/auth/sign-out', token }),
    deleteAccount: (token, body) => apiClient.send({ method: 'DELETE', path: '/account', token, body }),
  };
}
