import compress from '@fastify/compress';
import type { Feature } from '../platform/feature';
import type { Route } from '../platform/http/route';
import { checkInRoute } from './checkIn';
import { doorSocketRoute } from './followCounts';
import { listConflictsRoute } from './listConflicts';
import { getDoorListRoute } from './readDoorList';
import { searchDoorListRoute } from './searchDoorList';
import { syncScansRoute } from './syncScans';
import { verifyCardRoute } from './verifyCard';

function compressed(addRoute: Route): Route {
  return (http, context) =>
    void http.register(async (scope) => {
      await scope.register(compress, { encodings: ['gzip'] });
      addRoute(scope, context);
    });
}

export const doorFeature: Feature = {
  routes: [
    checkInRoute,
    syncScansRoute,
    listConflictsRoute,
    compressed(getDoorListRoute),
    searchDoorListRoute,
    verifyCardRoute,
    doorSocketRoute,
  ],
};
