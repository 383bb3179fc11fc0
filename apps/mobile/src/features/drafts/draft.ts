import {
  formatLocalDate,
  getWallTime,
  inferMealSlot,
  mealSchema,
  selectInitialMealTime,
  type FoodItem,
  type Meal,
  type MealTime,
} from '@meal-logging/domain';
import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { DraftState } from '../../database/draft-repository';
import type { Repositories } from '../../database/repositories';
import { getErrorCode, type ErrorCode } from '../../services/app-error';

/** One meal in progress. Every change is written to SQLite, so it survives a restart. */
export class Draft {
  outcome: 'saved' | 'discarded' | null = null;
  storageErrorCode: ErrorCode | null = null;
  /** Set while saving or discarding: a write after that transaction would recreate the draft. */
  isClosing = false;
  /** The food whose portion field takes the focus when Review shows it. */
  amountRequestFoodId: string | null = null;

  constructor(
    public state: DraftState,
    private readonly repositories: Repositories,
    /** The saved meal that a new edit starts from. */
    private savedMeal?: Meal,
  ) {
    makeObservable(this, {
      state: observableRef,
      outcome: observableRef,
      storageErrorCode: observableRef,
      isClosing: observableRef,
      update: action,
    });
  }

  get meal(): Meal {
    return this.state.meal;
  }

  get hasUnsavedWork(): boolean {
    return this.state.isEdit
      ? this.meal !== this.savedMeal
      : this.meal.photos.length + this.meal.foods.length > 0;
  }

  /** Resolves once the change is stored. A failure is reported in `storageErrorCode`, and the change stays in memory. */
  async update(changes: Partial<DraftState>): Promise<void> {
    if (this.isClosing) return;
    this.state = { ...this.state, ...changes };
    const { drafts } = this.repositories;
    const write = this.hasUnsavedWork ? drafts.put(this.state) : drafts.remove(this.meal.id);
    const errorCode = await write.then(() => null, getErrorCode);
    runInAction(() => (this.storageErrorCode = errorCode));
  }

  updateMeal(changes: Partial<Meal>): void {
    void this.update({ meal: { ...this.meal, ...changes } });
  }

  updateFood(foodId: string, changeFood: (food: FoodItem) => FoodItem): void {
    this.updateMeal({ foods: this.meal.foods.map((food) => (food.id === foodId ? changeFood(food) : food)) });
  }

  /** Appends `foods` and moves the draft to review. */
  addFoods(foods: readonly FoodItem[]): void {
    void this.update({ status: 'review', meal: { ...this.meal, foods: [...this.meal.foods, ...foods] } });
  }

  /** For a scanned product, whose label says nothing about how much was eaten. */
  addFoodAndRequestAmount(food: FoodItem): void {
    this.amountRequestFoodId = food.id;
    this.addFoods([food]);
  }

  clearAmountRequest(): void {
    this.amountRequestFoodId = null;
  }

  /** Drops the changes of an edit, and continues from another version of the saved meal. */
  restartEdit(savedMeal: Meal): void {
    this.savedMeal = savedMeal;
    void this.update({ meal: savedMeal, suggestions: [], invalidInputs: {} });
  }

  setTime(mealTime: MealTime): void {
    const slot = this.state.isSlotChosen ? this.meal.slot : inferMealSlot(getWallTime(mealTime).time);
    this.updateMeal({ ...mealTime, slot });
  }

  /** An empty draft keeps neither the time of a removed photo nor the time when Capture was opened. */
  resetTimeIfEmpty(now: Date): void {
    const { isTimeChosen, isSlotChosen, requestedDate } = this.state;
    if (isTimeChosen || this.hasUnsavedWork) return;
    this.setTime(
      selectInitialMealTime(
        now,
        requestedDate ?? formatLocalDate(now),
        isSlotChosen ? this.meal.slot : undefined,
      ),
    );
  }

  save(now: Date): Promise<void> {
    const meal = { ...this.meal, updatedAt: now.toISOString() };
    return this.close('saved', () => this.repositories.meals.save(mealSchema.validateSync(meal)));
  }

  discard(): Promise<void> {
    return this.close('discarded', () => this.repositories.meals.discardDraft(this.meal.id));
  }

  private async close(outcome: 'saved' | 'discarded', write: () => Promise<void>): Promise<void> {
    if (this.isClosing) return;
    runInAction(() => (this.isClosing = true));
    try {
      await write();
    } catch (error) {
      runInAction(() => {
        this.isClosing = false;
        this.storageErrorCode = getErrorCode(error);
      });
      return;
    }
    runInAction(() => (this.outcome = outcome));
  }
}
