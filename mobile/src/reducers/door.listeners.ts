import type { User } from '@arengo/contract/accounts';
import { problems, rolesAllow } from '@arengo/contract/core';
import { DOOR_STAFF } from '@arengo/contract/door';
import { problemError } from '../api/apiError';
import { callApi, type CallApi } from '../api/callApi';
import { DoorDesk } from '../door/DoorDesk';
import { DoorLink } from '../door/DoorLink';
import { DoorStorage } from '../door/DoorStorage';
import type { Services } from '../services/Services';
import { sessionRestored } from './session.reducer';
import type { AppThunk, Listen, RootState } from './store';

// Kept beside the store: it would copy and freeze 20,000 entries at each scan.
const desks = new WeakMap<Services, DoorDesk>();

export function selectStaff({
  session: { user },
}: RootState): User | undefined {
  return user && rolesAllow(user.roles, DOOR_STAFF) ? user : undefined;
}

export function currentDesk(): AppThunk<DoorDesk> {
  return (dispatch, getState, services) => {
    const staff = selectStaff(getState());
    if (!staff) throw problemError(problems.forbidden);
    // A sync that outlives the session must not go on under the next account.
    const call: CallApi = (...request) =>
      selectStaff(getState())?.id === staff.id
        ? dispatch(callApi(...request))
        : Promise.reject(problemError(problems.session_invalid));
    const desk =
      desks.get(services) ??
      new DoorDesk(
        staff,
        new DoorLink(call, () => getState().connection.isOnline),
      );
    desks.set(services, desk);
    return desk;
  };
}

export function doorListeners(listen: Listen): void {
  // Losing the role counts as a sign-out. A launch finishes one that was cut short.
  listen({
    predicate: (action, state, before) => {
      const [was, is] = [selectStaff(before)?.id, selectStaff(state)?.id];
      return was ? was !== is : !is && sessionRestored.match(action);
    },
    effect: async (_action, { extra }) => {
      const desk = desks.get(extra);
      desks.delete(extra);
      await Promise.all([desk?.close(), DoorStorage.eraseAll()]);
    },
  });
}
