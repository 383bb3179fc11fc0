import { addLocalDays, formatLocalDate } from '@meal-logging/domain';
import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp, seedAccount } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';

let services, records;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
  ({ records } = await seedAccount(services));
});

function createPastMeal(ageDays, name, kcal) {
  return createTestMeal({
    localDate: addLocalDays(formatLocalDate(new Date()), -ageDays),
    foods: [createTestFood({ name, kcal, carbsG: 10.1, proteinG: 5.2, fatG: 3.3 })],
  });
}

it("shows only the selected day's meals when the queries of earlier selections resolve late", async () => {
  const meals = [
    createPastMeal(1, 'Soup', 100),
    createPastMeal(2, 'Stew', 200),
    createPastMeal(3, 'Pie', 400),
  ];
  await records.putAll('meal', meals);
  renderApp(services);
  await screen.findByLabelText('0 of 2,000 kcal');

  const driver = await services.openSqlDriver();
  const { query } = driver;
  let releaseQueries;
  const queryBarrier = new Promise((resolve) => (releaseQueries = resolve));
  driver.query = (sql, parameters) => queryBarrier.then(() => query(sql, parameters));
  for (const name of ['Previous day', 'Previous day', 'Previous day', 'Next day']) await pressButton(name);
  expect(screen.queryByText('Stew')).toBeNull();
  await act(async () => releaseQueries());

  expect(await screen.findByText('Stew')).toBeOnTheScreen();
  expect(screen.getByLabelText('200 of 2,000 kcal')).toBeOnTheScreen();
  expect(screen.queryByText(/Soup|Pie/)).toBeNull();
});

it('shows 0 for every total after one of three meals is edited and all are deleted', async () => {
  const names = ['Soup', 'Stew', 'Pie'];
  await records.putAll(
    'meal',
    names.map((name) => createPastMeal(2, name, 100.3)),
  );
  renderApp(services);
  await pressButton('Previous day');
  await pressButton('Previous day');
  await screen.findByLabelText('301 of 2,000 kcal');

  await pressButton(/Soup/);
  await pressButton('Edit');
  await fillField('Portion', '133');
  await pressButton('Save');
  await screen.findByLabelText('334 of 2,000 kcal');

  for (const name of names) {
    await pressButton(new RegExp(name));
    await pressButton('Delete meal');
    await pressButton('Delete');
  }
  expect(await screen.findByLabelText('0 of 2,000 kcal')).toBeOnTheScreen();
  expect(screen.getAllByText(/^0 \/ \d+ g$/)).toHaveLength(3);
});
