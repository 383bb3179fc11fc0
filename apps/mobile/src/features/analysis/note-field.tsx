import { MAX_NOTE_LENGTH } from '@meal-logging/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/text-field';
import type { Draft } from '../drafts/draft';
import { changeAnalysisInput } from '../drafts/draft-photos';

export const NoteField = observer(function NoteField({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { note, status } = draft.state;
  return (
    <TextField
      label={t('analysis.note')}
      isLabelHidden
      icon={PencilLine}
      placeholder={t('analysis.notePlaceholder')}
      readOnly={status === 'analyzing'}
      value={note}
      onChangeText={(text) => changeAnalysisInput(draft, { note: text })}
      error={note.length > MAX_NOTE_LENGTH ? t('analysis.noteTooLong') : undefined}
    />
  );
});
