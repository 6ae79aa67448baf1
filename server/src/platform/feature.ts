import type { Route } from './http/route';
import type { Job } from './queue';
import type { Sweep } from './sweeps';

/** What a feature folder adds to the server. */
export interface Feature {
  routes?: Route[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
}
