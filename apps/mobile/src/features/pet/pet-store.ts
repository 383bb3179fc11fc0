import { formatLocalDate, type LocalDate } from '@meal-logging/domain';
import {
  calculateFirstWeek,
  calculateLevel,
  calculateXp,
  findCelebration,
  findLoggedDay,
  listMissions,
  listWornAccessories,
  selectPetSituation,
  toggleAccessory,
  type Accessory,
  type AccessoryId,
  type Celebration,
  type FirstWeek,
  type Mission,
  type PetSituation,
} from '@meal-logging/domain/pet';
import { Mutex } from 'async-mutex';
import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { loadPetProgress, storeDueRecords, type PetProgress, type PetRepositories } from './pet-progress';

/** The pet, stamps and missions of one account. */
export class PetStore {
  isLoaded = false;
  /** False while this device is still downloading the diary, whose missing part may hold earlier rewards. */
  isDiaryComplete = false;
  progress: PetProgress = { loggedDays: [], rewards: [], firstLogDate: null, selectedAccessoryIds: null };
  now: Date;
  private readonly mutex = new Mutex();
  private latestRefreshId = 0;

  constructor(
    private readonly repositories: PetRepositories,
    private readonly getNow: () => Date,
  ) {
    this.now = getNow();
    makeObservable(this, {
      isLoaded: observableRef,
      isDiaryComplete: observableRef,
      progress: observableRef,
      now: observableRef,
      today: computed,
      xp: computed,
      accessories: computed,
      missions: computed,
      firstWeek: computed,
      celebration: computed,
      situation: computed,
      lineIndex: computed,
      updateClock: action,
    });
  }

  get today(): LocalDate {
    return formatLocalDate(this.now);
  }

  get xp(): number {
    return calculateXp(this.progress.rewards);
  }

  get level(): number {
    return calculateLevel(this.xp);
  }

  get accessories(): AccessoryId[] {
    return listWornAccessories(this.progress.selectedAccessoryIds, this.level);
  }

  get missions(): Mission[] {
    return listMissions(this.progress.loggedDays, this.progress.rewards, this.today);
  }

  get firstWeek(): FirstWeek | null {
    const { firstLogDate, loggedDays } = this.progress;
    if (firstLogDate === null && !this.isDiaryComplete) return null;
    return calculateFirstWeek(firstLogDate, loggedDays, this.today);
  }

  get celebration(): Celebration | null {
    return findCelebration(this.progress.rewards, this.now);
  }

  get situation(): PetSituation {
    const { now, celebration, accessories } = this;
    const situation = selectPetSituation({
      ...this.progress,
      now,
      celebration,
      wornAccessoryIds: accessories,
    });
    return situation === 'introduction' && !this.isDiaryComplete ? 'welcomeBack' : situation;
  }

  /** Advances with each day and each meal, so the line varies without changing while the user reads it. */
  get lineIndex(): number {
    return this.now.getDate() + (findLoggedDay(this.progress.loggedDays, this.today)?.mealCount ?? 0);
  }

  updateClock(): void {
    this.now = this.getNow();
  }

  /** Reads the diary and, if it is complete, grants what is due. Of several queued calls, only the last runs. */
  refreshProgress(): Promise<void> {
    const refreshId = ++this.latestRefreshId;
    return this.mutex.runExclusive(async () => {
      if (refreshId !== this.latestRefreshId) return;
      const isDiaryComplete = await this.repositories.backup.isDiaryComplete();
      let progress = await loadPetProgress(this.repositories, this.getNow());
      // A newer call means that the diary may have changed while it was being read.
      if (refreshId !== this.latestRefreshId) return;
      try {
        if (isDiaryComplete) progress = await storeDueRecords(this.repositories, progress, this.getNow());
      } finally {
        // The pet stays visible after a failed write, which the next refresh retries.
        runInAction(() =>
          Object.assign(this, { progress, isDiaryComplete, isLoaded: true, now: this.getNow() }),
        );
      }
    });
  }

  toggleAccessory(accessory: Accessory): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const accessories = toggleAccessory(this.accessories, accessory);
      await this.repositories.records.put('pet', { accessories });
      runInAction(() => (this.progress = { ...this.progress, selectedAccessoryIds: accessories }));
    });
  }
}
