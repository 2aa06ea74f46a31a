import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { useStores } from '../../../providers/contexts';
import { MemberProvider } from '../components/MemberProvider';

import { ProfileStep } from './signIn/ProfileStep';
import { SignInFlow } from './signIn/SignInFlow';

/**
 * Shows Sign-in in place of its children until there is a member. Because it does not navigate, the
 * action that needed sign-in continues afterwards, and an expired session never covers another route.
 */
export function MemberGate({ children }: PropsWithChildren): ReactNode {
  const { isLoaded, session } = useStore(useStores().community.session);

  if (!isLoaded) {
    return (
      <Screen>
        <NavigationBar />
        <ScrollBody>
          <Skeleton />
        </ScrollBody>
      </Screen>
    );
  }
  if (!session) return <SignInFlow />;
  if (!session.profile.profileComplete) return <ProfileStep session={session} />;
  return <MemberProvider session={session}>{children}</MemberProvider>;
}
