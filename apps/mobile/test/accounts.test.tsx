import { formatLocalDate } from '@meal-logging/domain';
import { createTestMeal } from '@meal-logging/domain/test';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp, seedAccount } from './render-app';
import { createTestServices } from './test-services';

it('switches to another account while sync is unreachable, deletes it, and returns to the first', async () => {
  const services = await createTestServices();
  const deletedAccount = await seedAccount(services, 'deleted@example.com');
  await deletedAccount.meals.save(createTestMeal({ localDate: formatLocalDate(new Date()) }));
  await seedAccount(services, 'retained@example.com');
  renderApp(services);
  expect(await screen.findByLabelText('0 of 2,000 kcal')).toBeOnTheScreen();

  await pressButton('Settings');
  await pressButton('Switch account');
  await pressButton('deleted@example.com');
  expect(await screen.findByLabelText('130 of 2,000 kcal')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Backup pending')).toBeOnTheScreen();

  await pressButton('Settings');
  expect(await screen.findByText(/^Waiting: 1 meal/)).toBeOnTheScreen();
  await pressButton('Delete account');
  await fillField('Password', 'plum-tractor-violin');
  await pressButton('Delete my account');
  await pressButton('Delete everything');
  await pressButton('Done');
  expect(await screen.findByLabelText('0 of 2,000 kcal')).toBeOnTheScreen();
  expect(await deletedAccount.records.list('meal')).toEqual([]);
});
