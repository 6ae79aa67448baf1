import { useMemo, useState, useSyncExternalStore } from 'react';
import type { Door } from '../door/Door';
import type { DoorDesk } from '../door/DoorDesk';
import type { DoorState } from '../door/DoorState';
import { currentDesk, selectStaff } from '../reducers/door.listeners';
import { useAppDispatch, useAppSelector } from './useStore';

export function useStaffId(): string | undefined {
  return useAppSelector((state) => selectStaff(state)?.id);
}

/** For components that are mounted only while a staff member is signed in. */
export function useDoorDesk(): DoorDesk {
  const dispatch = useAppDispatch();
  return useState(() => dispatch(currentDesk()))[0];
}

export function useDoor(eventId: string): [DoorState, Door] {
  const desk = useDoorDesk();
  const door = useMemo(() => desk.door(eventId), [desk, eventId]);
  return [useSyncExternalStore(door.subscribe, door.getState), door];
}
