import { parseBarcode, type Barcode, type BarcodeProblem } from '@meal-logging/domain/barcode';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import { TextField } from '../../ui/text-field';

const EAN_13_LENGTH = 13;

export function BarcodeField({ onSubmit }: { onSubmit: (barcode: Barcode) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<BarcodeProblem | null>(null);

  function submitText(submittedText: string): void {
    const result = parseBarcode(submittedText);
    if (typeof result === 'string') setProblem(result);
    else onSubmit(result);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setProblem(null);
    // A shorter code waits for the button, because it may be the start of a longer one.
    if (nextText.match(/\d/g)?.length === EAN_13_LENGTH) submitText(nextText);
  }

  return (
    <TextField
      label={t('barcode.digits')}
      isLabelHidden
      placeholder={t('barcode.digitsPlaceholder')}
      inputMode="numeric"
      autoComplete="off"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => submitText(text)}
      error={problem ? t(`barcode.problems.${problem}`) : undefined}
      suffix={
        <IconButton
          variant="plain"
          icon={ArrowRight}
          label={t('barcode.lookUp')}
          onPress={() => submitText(text)}
        />
      }
    />
  );
}
