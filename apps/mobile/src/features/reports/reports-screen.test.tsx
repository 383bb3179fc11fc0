import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fillField, pressButton, renderApp, seedAccount } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';

it('applies a link to the mounted tab, asks for notifications, opens a day from its bar, and adds a weight', async () => {
  const services = await createTestServices();
  const { records } = await seedAccount(services);
  await records.put(
    'meal',
    createTestMeal({ localDate: '2025-03-30', foods: [createTestFood({ kcal: 2300 })] }),
  );
  renderApp(services, '/reports?tab=month');
  expect(await screen.findByText('No meals logged yet')).toBeOnTheScreen();

  await act(async () => router.navigate('/reports?tab=week&date=2025-03-24'));
  expect(await screen.findByText('Mar 24 – Mar 30, 2025')).toBeOnTheScreen();
  await pressButton('Notify me');
  expect(services.notificationScheduler.permission).toBe('granted');
  expect(screen.queryByText('Notify me')).toBeNull();
  await pressButton('Sunday, Mar 30: 2,300 of 2,000 kcal, a bit over');
  expect(await screen.findByLabelText('2,300 kcal against a target of 2,000 kcal')).toBeOnTheScreen();

  await act(async () => router.navigate('/reports?tab=day'));
  expect(await screen.findByText('No meals logged yet')).toBeOnTheScreen();
  await pressButton('Home');
  await pressButton('Reports');
  expect(screen.getByRole('tab', { name: 'Day' })).toBeSelected();
  await pressButton('Add weight');
  await fillField('Weight', '76');
  await pressButton('Save');
  expect(await screen.findByText('Update your target?')).toBeOnTheScreen();
  expect(await records.list('goal')).toMatchObject([{ kcalTarget: 2000, weightKg: 80 }]);
});
