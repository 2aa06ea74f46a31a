import {
  type Dispatch,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

import { createRequiredContext } from '../providers/createRequiredContext';

import { Box } from './Box';

type OverlaysById = Record<string, ReactNode>;

const [OverlayContext, useSetOverlays] =
  createRequiredContext<Dispatch<SetStateAction<OverlaysById>>>('OverlayContext');

/**
 * Draws a route's overlays above its content and the tab bar. A native modal would escape the app
 * lock and the app switcher's blur, because it is a separate view hierarchy.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const openOverlays = Object.entries(overlays).filter(([, overlay]) => overlay !== null);

  return (
    <OverlayContext value={setOverlays}>
      <Box flex={1} aria-hidden={openOverlays.length > 0}>
        {children}
      </Box>
      {openOverlays.map(([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </OverlayContext>
  );
}

/** Renders its children in the nearest `OverlayHost`. They see only the contexts above that host. */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setOverlays = useSetOverlays();

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: children }));
    return () => setOverlays((overlays) => ({ ...overlays, [id]: null }));
  }, [id, children, setOverlays]);

  return null;
}
