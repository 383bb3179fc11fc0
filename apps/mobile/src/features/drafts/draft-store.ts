import type { Meal } from '@meal-logging/domain';
import { action, makeObservable, observableRef } from 'mobx';
import type { DraftState } from '../../database/draft-repository';
import type { Repositories } from '../../database/repositories';
import { Draft } from './draft';

const INITIAL_STATE: Omit<DraftState, 'meal'> = {
  status: 'draft',
  isEdit: false,
  isSlotChosen: false,
  isTimeChosen: false,
  requestedDate: null,
  note: '',
  idempotencyKey: null,
  analysisErrorCode: null,
  analyzedPhotoIds: [],
  analyzedFoodNames: [],
  suggestions: [],
  invalidInputs: {},
};

/** The drafts of one account. A draft has the id of its meal. */
export class DraftStore {
  private drafts: readonly Draft[];

  constructor(
    storedStates: readonly DraftState[],
    private readonly repositories: Repositories,
  ) {
    this.drafts = storedStates.map((state) => new Draft(state, repositories));
    makeObservable<this, 'drafts'>(this, { drafts: observableRef, createDraft: action });
  }

  get unfinishedDrafts(): Draft[] {
    return this.drafts.filter((draft) => draft.outcome === null && draft.hasUnsavedWork);
  }

  findDraft(mealId: string | undefined): Draft | undefined {
    return this.drafts.find((draft) => draft.outcome === null && draft.meal.id === mealId);
  }

  createDraft(state: Partial<DraftState> & Pick<DraftState, 'meal'>): Draft {
    const draft = new Draft({ ...INITIAL_STATE, ...state }, this.repositories, state.meal);
    this.drafts = [...this.drafts.filter(({ outcome }) => outcome === null), draft];
    return draft;
  }

  /** Edits a copy, or continues the unfinished edit of `meal`. */
  editMeal(meal: Meal): Draft {
    const openDraft = this.findDraft(meal.id);
    if (openDraft && !openDraft.hasUnsavedWork) openDraft.restartEdit(meal);
    return (
      openDraft ??
      this.createDraft({ meal, status: 'review', isEdit: true, isSlotChosen: true, isTimeChosen: true })
    );
  }
}
