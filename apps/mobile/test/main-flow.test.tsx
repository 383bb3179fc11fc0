import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Linking } from 'react-native';
import { DraftStore } from '../src/features/drafts/draft-store';
import { createEmptyAccountApiClient } from './fakes/empty-account-api-client';
import { PICKED_PHOTO } from './fakes/fake-photo-picker';
import { fillField, pressButton, renderApp, seedAccount } from './render-app';
import { createTestServices } from './test-services';

let services;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
});

it('signs up, sets goals, and saves a corrected analysis', async () => {
  services.apiClient = createEmptyAccountApiClient();
  renderApp(services);
  await pressButton('Create account');
  await fillField('Email', 'new@example.com');
  await fillField('Password', 'plum-tractor-violin');
  await pressButton('Create account');
  await screen.findByLabelText('Code');
  await fillField('Code', services.authService.latestCode);
  await pressButton('Confirm');

  await pressButton('Skip');
  fireEvent.press(await screen.findByRole('radio', { name: 'Male' }));
  await fillField('Birth year', String(new Date().getFullYear() - 30));
  await fillField('Height', '180');
  await fillField('Weight', '80');
  await pressButton('Save');
  expect(await screen.findByLabelText('0 of 2,759 kcal')).toBeOnTheScreen();

  await pressButton('Add a meal');
  await pressButton('Camera');
  await pressButton('Analyze');
  expect(await screen.findByText('Not sure')).toBeOnTheScreen();
  await pressButton('Omelet');
  expect(screen.getByLabelText('Marker 1: Omelet')).toBeOnTheScreen();
  expect(screen.queryByText('Not sure')).toBeNull();
  await pressButton('Butter');
  await pressButton('Save');
  // 100 g of omelet, toast and butter.
  expect(await screen.findByLabelText('320 of 2,759 kcal')).toBeOnTheScreen();
});

it.each([
  ['camera', 'Camera', 'Gallery', /^Camera access is off/],
  ['gallery', 'Gallery', 'Camera', /^Photo access is off/],
])(
  'with the %s denied, Capture offers the other source and a link to the settings',
  async (source, hiddenName, shownName, message) => {
    services.photoPicker.deniedSources = [source];
    await seedAccount(services);
    renderApp(services);
    await pressButton('Add a meal');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: hiddenName })).toBeNull();
    expect(screen.getByRole('button', { name: shownName })).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

it('asks for confirmation when Back is pressed on Review', async () => {
  const { drafts } = await seedAccount(services);
  renderApp(services);
  await pressButton('Add a meal');
  await fillField('Search foods', 'banana');
  await pressButton(/^Banana/);
  await screen.findByLabelText('Portion');
  act(() => router.back());
  expect(await screen.findByText('Discard this meal?')).toBeOnTheScreen();
  await pressButton('Discard');
  expect(await screen.findByLabelText('0 of 2,000 kcal')).toBeOnTheScreen();
  expect(await drafts.list()).toEqual([]);
});

it('lets a screen reader move a marker, hear an error and leave stacked sheets', async () => {
  const { records } = await seedAccount(services);
  renderApp(services);
  await pressButton('Add a meal');
  await pressButton('Camera');
  await pressButton('Analyze');
  const marker = await screen.findByLabelText(/^Marker 1/);
  expect(marker).toHaveProp(
    'accessibilityActions',
    expect.arrayContaining([{ name: 'left', label: 'Move left' }]),
  );
  for (let stepCount = 0; stepCount < 20; stepCount++)
    fireEvent(marker, 'accessibilityAction', { nativeEvent: { actionName: 'left' } });

  await pressButton('Add food');
  await pressButton('Quick add');
  await fillField('Calories', '99999');
  await pressButton('Add');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Calories: Enter 0 to 20,000 kcal.',
    { queue: true },
  );
  fireEvent(screen.getByLabelText('Calories'), 'accessibilityEscape');
  await pressButton('Discard');
  await pressButton('Close');

  await pressButton('Save');
  await screen.findByLabelText(/^[1-9]\d* of 2,000 kcal$/);
  expect((await records.list('meal'))[0].foods[0].markerX).toBe(0);
});

it('opens Capture with a photo that was picked while the activity was destroyed', async () => {
  services.photoPicker.pendingPhotos = [PICKED_PHOTO];
  await seedAccount(services);
  renderApp(services);
  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

describe('an unfinished edit of a meal that another device has since written', () => {
  const meal = createTestMeal({ localDate: '2026-01-05' });

  async function openEdit(writeRemoteChange) {
    const repositories = await seedAccount(services);
    await repositories.records.put('meal', meal);
    const draft = new DraftStore([], repositories).editMeal(meal);
    await draft.update({ meal: { ...meal, foods: [createTestFood({ name: 'Local curry' })] } });
    await writeRemoteChange(repositories.records);
    renderApp(services);
    await pressButton(/Changes not saved yet/);
    await screen.findByText('Local curry');
    return repositories.records;
  }

  it('reports the change, and offers the other version', async () => {
    const foods = [createTestFood({ name: 'Remote soup' })];
    await openEdit((records) => records.put('meal', { ...meal, foods, updatedAt: '2026-01-06T00:00:00Z' }));
    expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
    await pressButton('Use that version');
    expect(await screen.findByText('Remote soup')).toBeOnTheScreen();
    expect(screen.queryByText(/changed on another device/)).toBeNull();
  });

  it('reports the deletion, and still saves the work', async () => {
    const records = await openEdit((repository) => repository.remove('meal', meal.id));
    expect(await screen.findByText(/deleted on another device/)).toBeOnTheScreen();
    await pressButton('Save');
    await screen.findByLabelText('130 of 2,000 kcal');
    expect(await records.list('meal')).toMatchObject([{ id: meal.id, foods: [{ name: 'Local curry' }] }]);
  });
});
