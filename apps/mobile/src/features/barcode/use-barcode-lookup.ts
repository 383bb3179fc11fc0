import type { FoodItem, FoodPortion } from '@meal-logging/domain';
import type { Barcode } from '@meal-logging/domain/barcode';
import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorCode } from '../../services/app-error';
import { useServices } from '../../services/services-provider';
import { useAccount } from '../session/session-context';
import { findProduct } from './find-product';

export interface LookupFailure {
  reason: 'unknown' | 'incomplete' | 'rateLimited' | 'unreachable';
  knownValues?: Partial<FoodPortion>;
}

interface LookupRequest {
  barcode: Barcode;
  /** Absent while the lookup runs. */
  failure?: LookupFailure;
}

interface BarcodeLookup {
  request: LookupRequest | null;
  /** Ignored while a lookup runs, since the camera reports a code on every frame. */
  start: (barcode: Barcode) => void;
  reset: () => void;
}

/** `onFound` is not called after an unmount, so closing the scanner adds nothing. */
export function useBarcodeLookup(
  onFound: (portion: FoodPortion, source: FoodItem['source']) => void,
): BarcodeLookup {
  const { productLookup } = useServices();
  const { repositories } = useAccount();
  const [request, setRequest] = useState<LookupRequest | null>(null);
  const reportFound = useEffectEvent(onFound);

  useEffect(() => {
    if (!request || request.failure) return;
    let isCurrent = true;
    const { barcode } = request;
    function reportFailure(failure: LookupFailure): void {
      if (isCurrent) setRequest({ barcode, failure });
    }
    findProduct(barcode, productLookup, repositories, new Date()).then(
      ({ product, isCustomFood }) => {
        if (!product) reportFailure({ reason: 'unknown' });
        else if (!product.isComplete) reportFailure({ reason: 'incomplete', knownValues: product.portion });
        else if (isCurrent) reportFound(product.portion, isCustomFood ? 'manual' : 'lookup');
      },
      (error: unknown) =>
        reportFailure({ reason: getErrorCode(error) === 'rate_limited' ? 'rateLimited' : 'unreachable' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, productLookup, repositories]);

  return {
    request,
    start: (barcode) => setRequest((current) => (current && !current.failure ? current : { barcode })),
    reset: () => setRequest(null),
  };
}
