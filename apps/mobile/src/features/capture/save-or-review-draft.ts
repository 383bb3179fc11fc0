import type { Draft } from '../drafts/draft';
import { findDraftProblem } from '../drafts/validate-draft';

/** Capture has no editors, so a draft that cannot be saved moves on to Review. */
export function saveOrReviewDraft(draft: Draft): void {
  const now = new Date();
  if (findDraftProblem(draft.state, now)) draft.addFoods([]);
  else void draft.save(now);
}
