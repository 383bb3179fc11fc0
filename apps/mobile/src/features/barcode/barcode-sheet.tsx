import { createFoodItem, type FoodItem } from '@meal-logging/domain';
import { parseBarcode, type Barcode } from '@meal-logging/domain/barcode';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-provider';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast';
import { ManualFoodSheet } from '../food-search/manual-food-sheet';
import { BarcodeField } from './barcode-field';
import { BarcodeViewfinder } from './barcode-viewfinder';
import { useBarcodeLookup, type LookupFailure } from './use-barcode-lookup';

interface BarcodeSheetProps {
  onAdd: (food: FoodItem) => void;
  onClose: () => void;
}

export function BarcodeSheet({ onAdd, onClose }: BarcodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const showToast = useShowToast();
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const { request, start, reset } = useBarcodeLookup((portion, source) => {
    if (source === 'lookup') showToast({ message: t('barcode.credit') });
    onAdd(createFoodItem(createId(), portion, source));
  });

  /** A misread fails its check digit, and the camera tries the next frame. */
  function handleScan(text: string): void {
    const result = parseBarcode(text);
    if (typeof result !== 'string') start(result);
  }

  function renderFailure(barcode: Barcode, { reason, knownValues }: LookupFailure): ReactNode {
    const canRetry = reason === 'unreachable' || reason === 'rateLimited';
    return (
      <>
        <EmptyState
          icon={canRetry ? CloudOff : PackageSearch}
          title={knownValues?.name || t(`barcode.failures.${reason}.title`)}
          message={t(`barcode.failures.${reason}.message`, { code: barcode.lookupCodes[0] })}
        />
        {canRetry && <Button label={t('common.retry')} onPress={() => start(barcode)} />}
        <Button
          label={t('barcode.enterLabel')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={() => setIsManualEntryOpen(true)}
        />
        <Button label={t('barcode.scanAgain')} variant="plain" onPress={reset} />
        {isManualEntryOpen && (
          <ManualFoodSheet
            initialValues={knownValues}
            barcode={barcode.id}
            onAdd={onAdd}
            onClose={() => setIsManualEntryOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={t('barcode.title')}
      onClose={onClose}
      footer={
        <>
          {!request && <BarcodeField onSubmit={start} />}
          <Text variant="footnote" color="textMuted" align="center">
            {t('barcode.credit')}
          </Text>
        </>
      }
    >
      {!request && <BarcodeViewfinder onScan={handleScan} />}
      {request && !request.failure && <LoadingState message={t('barcode.lookingUp')} />}
      {request?.failure && renderFailure(request.barcode, request.failure)}
    </Sheet>
  );
}
