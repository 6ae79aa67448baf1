import { createContext } from 'react';
import type { ApiError } from '../api/apiError';

export interface Freshness {
  /** When the data on screen arrived, by the phone's clock. */
  receivedAt?: number;
  /** Why it could not be brought up to date since. */
  failure?: ApiError;
}

/** How a list or a detail tells its screen's Offline bar about the data it shows. */
export const FreshnessContext = createContext<(freshness: Freshness) => void>(
  () => {},
);
