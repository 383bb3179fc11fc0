import { join } from 'node:path';
import { createTestGoal } from '@meal-logging/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccountRepository } from '../src/database/account-repository';
import { Database } from '../src/database/database';
import { createRepositories } from '../src/database/repositories';
import type { Services } from '../src/services/services';
import { ServicesProvider } from '../src/services/services-provider';
import type { TestServices } from './test-services';

export function renderApp(services: Services, initialUrl = '/') {
  return renderRouter(join(process.cwd(), 'src/app'), {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
}

/** Stores a signed-in account with a goal, as a previous launch would have. Call it before `renderApp`. */
export async function seedAccount(services: TestServices, email = 'user@example.com') {
  const { authService, tokenStorage, photoFiles } = services;
  const challenge = await authService.requestCode({ email });
  const { token, user } = await authService.verifyCode({ ...challenge, code: authService.latestCode });
  const database = await Database.open(await services.openSqlDriver());
  await tokenStorage.put(user.id, token);
  await new AccountRepository(database).activate({ userId: user.id, email });
  const repositories = createRepositories(database, photoFiles, user.id);
  await repositories.records.put('goal', createTestGoal());
  return { userId: user.id, ...repositories };
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
