import type { SessionResponse } from '@meal-logging/domain';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useSessionStore } from '../session/session-context';

/** Stores the session, then replaces the navigation state, so that no screen of a previous account remains. */
export function useCompleteSignIn(): (session: SessionResponse) => Promise<void> {
  const sessionStore = useSessionStore();
  const navigation = useNavigation();
  return async (session) => {
    await sessionStore.signIn(session);
    navigation.dispatch(CommonActions.reset({ routes: [{ name: '(account)' }] }));
  };
}
