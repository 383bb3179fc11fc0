import {
  ImportError,
  type CsvTable,
  type ImportAnswers,
  type ImportErrorCode,
  type MealWrite,
} from '@meal-logging/domain/transfer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../services/app-error';
import { useServices } from '../../services/services-provider';
import { useAsyncAction } from '../../ui/use-async-action';
import {
  openPickedFile,
  previewImport,
  saveImport,
  type ImportPreview,
  type ImportResult,
} from './import-diary';
import { useProgress } from './use-progress';
import { useTransferRepository } from './use-transfer-repository';

export interface OpenedFile extends ImportPreview {
  name: string;
  table: CsvTable;
  answers: ImportAnswers;
  includedGroups?: OptionalGroup[];
  result?: ImportResult;
}

/** The writes of a plan that need the user's consent. */
export const OPTIONAL_GROUPS = ['overlaps', 'restorations'] as const;
export type OptionalGroup = (typeof OPTIONAL_GROUPS)[number];

export type ImportActivity = 'reading' | 'saving';

interface ImportState {
  file: OpenedFile | null;
  writes: MealWrite[];
  activity: ImportActivity | null;
  percent: number;
  fileErrorCode: ImportErrorCode | null;
  errorCode: ErrorCode | null;
  chooseFile: () => void;
  changeAnswers: (changes: Partial<ImportAnswers>) => void;
  setIncludedGroups: (includedGroups: OptionalGroup[]) => void;
  saveMeals: () => void;
  cancelTask: () => void;
}

function listWrites(file: OpenedFile | null): MealWrite[] {
  if (!file?.plan) return [];
  const { plan, includedGroups = [] } = file;
  return plan.additions.concat(plan.extensions, ...includedGroups.map((group) => plan[group]));
}

export function useImport(): ImportState {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const repository = useTransferRepository();
  const { percent, startTask, cancelTask } = useProgress();
  const [file, setFile] = useState<OpenedFile | null>(null);
  const [activity, setActivity] = useState<ImportActivity | null>(null);
  const [fileErrorCode, setFileErrorCode] = useState<ImportErrorCode | null>(null);
  const writes = listWrites(file);

  // One action runs every step, so two steps never overlap.
  const { run: runStep, errorCode } = useAsyncAction(async (step: () => Promise<void>) => {
    setFileErrorCode(null);
    try {
      await step();
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setFileErrorCode(error.code);
    } finally {
      setActivity(null);
    }
  });

  function getFallbackName(mealName: string): string {
    return mealName ? t('transfer.mealTotalName', { mealName }) : t('meals.unnamedFood');
  }

  async function showPreview(name: string, table: CsvTable, answers: ImportAnswers): Promise<void> {
    setActivity('reading');
    const options = { now: new Date(), getFallbackName, onProgress: startTask() };
    setFile({ name, table, answers, ...(await previewImport(repository, table, answers, options)) });
  }

  return {
    file,
    writes,
    activity,
    percent,
    fileErrorCode,
    errorCode,
    cancelTask,
    setIncludedGroups: (includedGroups) => setFile(file && { ...file, includedGroups }),
    chooseFile: () =>
      runStep(async () => {
        const pickedFile = await filePicker.pickFile();
        if (!pickedFile) return;
        setFile(null);
        setActivity('reading');
        const table = await openPickedFile(pickedFile);
        await showPreview(pickedFile.name, table, { columns: table.detectedColumns });
      }),
    changeAnswers: (changes) =>
      file && runStep(() => showPreview(file.name, file.table, { ...file.answers, ...changes })),
    saveMeals: () =>
      file &&
      runStep(async () => {
        setActivity('saving');
        setFile({ ...file, result: await saveImport(repository, writes, startTask()) });
      }),
  };
}
