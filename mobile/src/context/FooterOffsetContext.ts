import { createContext } from 'react';

/** Sets the distance, in points, from the bottom of the window to the top of the focused screen's footer. */
export const FooterOffsetContext = createContext<(offset: number) => void>(
  () => {},
);
