import type { RecordDataByType, RecordType } from '@meal-logging/domain';
import { createTestGoal } from '@meal-logging/domain/test';
import { expect, type FileChooser, type Page } from '@playwright/test';
import { writeRecords } from '../../../apps/server/src/modules/sync/write-records.ts';
import { createTestPhoto } from '../../../apps/server/test/test-photo.ts';
import { createTestUser } from '../../../apps/server/test/test-user.ts';
import type { Backend } from './backend.ts';

export const TEST_PASSWORD = 'plum-tractor-violin';

type UserOptions = Parameters<typeof createTestUser>[1] & {
  recordsByType?: { [Type in RecordType]?: RecordDataByType[Type][] };
};

export interface ManualFood {
  name: string;
  kcal: number | string;
  grams?: number | string;
  carbsG?: number | string;
  proteinG?: number | string;
  fatG?: number | string;
}

/** Operates one device through its screens. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly backend: Backend,
  ) {}

  /** A string must equal the accessible name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRadio(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Ignores the screens that the navigation stack keeps hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** The kcal total in the footer of Review, Meal Detail and the goal form. */
  getTotal() {
    return this.page.getByTestId('total-kcal').filter({ visible: true });
  }

  getRing() {
    return this.page.getByRole('img', { name: /^[\d,.]+ of [\d,.]+ kcal$/ });
  }

  async expectRingKcal(kcalText: string) {
    await expect(this.getRing()).toHaveAccessibleName(new RegExp(`^${kcalText} of `));
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Sets the server's clock, and the browser's, which keeps running. Fires no timer. */
  async setTime(instant: string) {
    this.backend.clock.setTime(instant);
    await this.page.clock.setSystemTime(instant);
  }

  /** Starts on Welcome. */
  async signIn(email: string, password = TEST_PASSWORD) {
    await this.pressButton('Sign in');
    await this.submitCredentials(email, password);
  }

  private async submitCredentials(email: string, password = TEST_PASSWORD) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.page.keyboard.press('Enter');
  }

  /** Fills Goal Setup for a man of 30 in 2026. */
  async fillProfile() {
    await this.getRadio('Male').click();
    await this.getField('Birth year').fill('1996');
    await this.getField('Height').fill('180');
    await this.getField('Weight').fill('80');
  }

  /** Stores a user on the server. Unless `recordsByType` has goals, the target is 2,000 kcal. */
  async createUser({ recordsByType, ...options }: UserOptions = {}) {
    const { server } = this.backend;
    const user = await createTestUser(server, { password: TEST_PASSWORD, ...options });
    for (const [type, values] of Object.entries({ goal: [createTestGoal()], ...recordsByType })) {
      await writeRecords(server.dependencies, user.id, type as RecordType, values);
    }
    return user;
  }

  /** Signs in as a user who has finished the onboarding, and ends on Home. */
  async openAsNewUser(options?: UserOptions) {
    const user = await this.createUser(options);
    await this.page.goto(`${this.backend.server.url}/sign-in`);
    await this.submitCredentials(user.email);
    await expect(this.getRing()).toBeVisible();
    return user;
  }

  private async chooseFiles(buttonName: string | RegExp, files: Parameters<FileChooser['setFiles']>[0]) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Starts on Capture or Review. */
  async choosePhotos(buffers: Buffer[], source = 'Gallery') {
    await this.chooseFiles(
      source,
      buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
    );
  }

  /** Starts on Import diary. */
  async chooseDiaryFile(contents: string | Buffer) {
    await this.chooseFiles(/^(Choose a|Change) file$/, {
      name: 'diary.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(contents),
    });
  }

  /** Starts on a tab, and ends after pressing Analyze. */
  async analyzePhoto(photo?: Buffer) {
    await this.pressButton('Add a meal');
    await this.choosePhotos([photo ?? (await createTestPhoto({ width: 640, height: 480 }))]);
    await this.pressButton('Analyze');
  }

  /** Starts on Capture or in the search sheet, and ends on Review. */
  async enterFood(food: ManualFood) {
    await this.pressButton('Enter a food by hand');
    await this.submitFoodForm(food);
  }

  async submitFoodForm({ name, kcal, grams = 100, carbsG = 0, proteinG = 0, fatG = 0 }: ManualFood) {
    const values = { Name: name, Weight: grams, Calories: kcal, Carbs: carbsG, Protein: proteinG, Fat: fatG };
    const sheet = this.page.getByRole('dialog', { name: 'Enter a food by hand' });
    for (const [label, value] of Object.entries(values))
      await sheet.getByLabel(label, { exact: true }).fill(String(value));
    await this.pressButton('Add');
    await expect(sheet).toBeHidden();
  }

  /** Starts on Review, and ends on Home. */
  async saveMeal() {
    await this.pressButton('Save');
    await expect(this.getRing()).toBeVisible();
  }

  /** Starts on a tab, and ends on Home. */
  async logMeal(food: ManualFood) {
    await this.pressButton('Add a meal');
    await this.enterFood(food);
    await this.saveMeal();
  }
}
