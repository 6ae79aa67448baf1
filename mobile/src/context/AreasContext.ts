import { createContext } from 'react';
import type { AreaParts } from '../navigations/Area';

/** Lets the frame show each area's parts without importing its screens, which import the frame. */
export const AreasContext = createContext<readonly AreaParts[]>([]);
