import { checkIn } from '@arengo/contract/door';
import { route } from '../platform/http/route';
import { readPresented } from './presented';
import { recordScan } from './recordScan';

export const checkInRoute = route(
  checkIn,
  ({ db, clock }, { params, body, caller }) =>
    recordScan(db, readPresented(body, params.id, caller.id, clock.now())),
);
