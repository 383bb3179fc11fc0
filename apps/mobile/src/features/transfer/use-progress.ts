import type { ProgressListener } from '@meal-logging/domain/transfer';
import { useEffect, useRef, useState } from 'react';
import { AppError } from '../../services/app-error';

interface Progress {
  /** 0-100. */
  percent: number;
  /** Returns the listener for one task. It rejects with `canceled` after `cancelTask` or unmounting. */
  startTask: () => ProgressListener;
  cancelTask: () => void;
}

const TIME_SLICE_MS = 50;

/** Shows the progress of a long task, and makes it yield so that rendering and input continue. */
export function useProgress(): Progress {
  const [percent, setPercent] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function startTask(): ProgressListener {
    controller.current = new AbortController();
    const { signal } = controller.current;
    let sliceStartMs = performance.now();
    setPercent(0);
    return async (progress) => {
      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        setPercent(Math.floor(progress * 100));
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = performance.now();
      }
      if (signal.aborted) throw new AppError('canceled', `The task was canceled at progress ${progress}`);
    };
  }

  return { percent, startTask, cancelTask: () => controller.current?.abort() };
}
