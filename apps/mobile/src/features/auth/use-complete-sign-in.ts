import type { SessionResponse } from '@meal-logging/domain';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useSessionStore } from '../session/session-context';

/** Stores the session, then replaces the navigation state, so that no screen of a previous account remains. */
export function useCompleteSignIn(): (session: SessionResponse) => Promise<void> {
  const sessionStore = useSessionStore();
  const navigation = useNavigation();
  const [isSignedIn, setIsSignedIn] = useState(false);

  // The `(account)` route exists only once the root stack has rendered with the new account.
  useEffect(() => {
    if (isSignedIn) navigation.dispatch(CommonActions.reset({ routes: [{ name: '(account)' }] }));
  }, [isSignedIn, navigation]);

  return async (session) => {
    await sessionStore.signIn(session);
    setIsSignedIn(true);
  };
}
