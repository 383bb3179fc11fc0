import { createTestGoal } from '@meal-logging/domain/test';
import { screen } from '@testing-library/react-native';
import { AppError } from '../src/services/app-error';
import { pressButton, renderApp, seedAccount } from './render-app';
import { createTestServices } from './test-services';

it('retries with the same key, shows details, and hides a set that a new diet tag may exclude', async () => {
  const services = await createTestServices();
  const { records } = await seedAccount(services);
  const { attempts, queuedErrors } = services.mealRecommender;
  queuedErrors.push(new AppError('request_timeout', 'No response'));
  renderApp(services, '/ideas');

  await pressButton('Suggest a meal');
  await screen.findByText(/took too long/);
  await pressButton('Suggest a meal');
  await pressButton(/Chicken soup with rice/);
  expect(attempts[1]).toEqual(attempts[0]);
  expect(screen.getByText('180 g')).toBeOnTheScreen();
  await pressButton('Close');

  screen.unmount();
  await records.put('goal', createTestGoal({ dietTags: ['vegan'] }));
  renderApp(services, '/ideas');
  await screen.findByText('What sounds good?');
  await pressButton('Suggest a meal');
  await screen.findByText('Lentil soup with rice');
  expect(attempts[2].idempotencyKey).not.toBe(attempts[0].idempotencyKey);
  expect(attempts[2].body).toMatchObject({
    dietTags: ['vegan'],
    recentIdeaNames: expect.arrayContaining(['Chicken soup with rice']),
  });
});
