import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, seedAccount } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';

it('shares the export, and restores a deleted meal from it on request', async () => {
  const services = await createTestServices();
  const { records } = await seedAccount(services);
  const meal = createTestMeal({ localDate: '2024-05-02', foods: [createTestFood({ name: '김치찌개' })] });
  await records.put('meal', meal);
  renderApp(services, '/settings');
  await pressButton(/^Export diary/);
  await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));

  await records.remove('meal', meal.id);
  services.filePicker.file = services.fileSharing.sharedFiles[0] ?? null;
  await pressButton(/^Import diary/);
  await pressButton('Choose a file');
  fireEvent.press(await screen.findByRole('switch', { name: 'Bring back 1 deleted meal' }));
  await pressButton('Import 1 meal');
  expect(await screen.findByText('1 meal imported')).toBeOnTheScreen();
  expect(await records.find('meal', meal.id)).toMatchObject({
    isImported: true,
    foods: [{ name: '김치찌개' }],
  });
});
