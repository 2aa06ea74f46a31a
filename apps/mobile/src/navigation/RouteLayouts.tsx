import { ThemeProvider } from '@shopify/restyle';
import type { PropsWithChildren, ReactElement } from 'react';

import { OverlayHost } from '../components/Overlay';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { LockGate } from '../features/lock/LockGate';
import { HelpFlowContext } from '../providers/contexts';
import { darkTheme } from '../theme';

/** For the routes that are needed during an attack: always dark, and never locked. */
export function HelpRouteLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <HelpFlowContext value>
      <ThemeProvider theme={darkTheme}>
        <OverlayHost>
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        </OverlayHost>
      </ThemeProvider>
    </HelpFlowContext>
  );
}

/** For every other route. The lock wraps each route, so no link or gesture can get around it. */
export function PrivateRouteLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <LockGate>
      <OverlayHost>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </OverlayHost>
    </LockGate>
  );
}
