import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Box } from '../../components/Box';
import { useServices } from '../../providers/contexts';
import { useAppLock } from '../../providers/lockContext';

import { LockScreen } from './components/LockScreen';
import { useIsOpenedFromHelpFlow } from './hooks/useIsOpenedFromHelpFlow';
import { useOnFirstAppearance } from './hooks/useOnFirstAppearance';
import { useUnlock } from './hooks/useUnlock';

/** Mounts a private route at the first unlock. A later lock only hides it, so that unfinished work survives. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const { status } = useAppLock();
  const unlockApp = useUnlock();
  const isOpenedFromHelpFlow = useIsOpenedFromHelpFlow();
  const isUnlocked = status === 'unlocked';
  const [isContentMounted, setIsContentMounted] = useState(isUnlocked);
  if (isUnlocked && !isContentMounted) setIsContentMounted(true);
  const isAwaitingAccess = isOpenedFromHelpFlow && !isContentMounted;

  // This is the only prompt without a tap on Unlock: any other could stand in the way of Help now.
  useOnFirstAppearance(() => {
    if (isAwaitingAccess && status === 'locked' && lifecycle.getActivity() === 'active') unlockApp();
  });

  return (
    <>
      {isContentMounted && (
        // Unlike a cover, `display` also takes the content out of a hardware keyboard's focus order.
        <Box flex={1} aria-hidden={!isUnlocked} style={{ display: isUnlocked ? 'flex' : 'none' }}>
          {children}
        </Box>
      )}
      {!isUnlocked && (
        <LockScreen onUnlock={unlockApp} onBack={isAwaitingAccess ? () => navigation.goBack() : undefined} />
      )}
    </>
  );
}
