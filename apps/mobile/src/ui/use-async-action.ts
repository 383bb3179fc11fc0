import { useRef, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../services/app-error';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Ignored while a previous call is pending, so a double tap submits once. */
  run: (...parameters: Parameters) => void;
  isPending: boolean;
  errorCode: ErrorCode | null;
}

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action(...parameters);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unexpected') console.error(error);
      if (code !== 'canceled') setErrorCode(code);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending, errorCode };
}
