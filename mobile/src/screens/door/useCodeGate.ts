import { qrKindOf } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import { useEffect, useRef, useState } from 'react';

/** A camera reports a code for as long as it is in view. After this long without it, it is a new showing. */
const OUT_OF_VIEW = 2 * SECOND;
/** Two codes held up together each get time to be seen. */
const SHORTEST_TURN = 800;

export type GateNotice = 'foreign' | 'repeat';

export interface GateOptions {
  /** `passing` is a result that the next code may replace, `held` one that it may not. */
  result?: 'passing' | 'held';
  onCode(token: string): Promise<void>;
}

/** Turns a camera's stream of sightings into one scan for each showing of an Arengo code. */
export function useCodeGate(
  options: GateOptions,
): [onSighting: (data: string) => void, notice?: GateNotice] {
  const [notice, setNotice] = useState<GateNotice>();
  // On the web the camera keeps the first callback that it is given.
  const latest = useRef(options);
  const lastSeen = useRef(new Map<string, number>());
  const turn = useRef({ token: '', endsAt: 0 });
  const noticeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    latest.current = options;
  });
  useEffect(() => () => clearTimeout(noticeTimer.current), []);

  function notify(next?: GateNotice): void {
    setNotice(next);
    clearTimeout(noticeTimer.current);
    if (next)
      noticeTimer.current = setTimeout(() => setNotice(undefined), OUT_OF_VIEW);
  }

  function onSighting(data: string): void {
    const token = data.trim();
    if (!qrKindOf(token)) return notify('foreign');
    const { result, onCode } = latest.current;
    const now = performance.now();
    const isBusy = now < turn.current.endsAt;
    const isOnShow =
      token === turn.current.token && (isBusy || result !== undefined);

    for (const [seen, at] of lastSeen.current)
      if (now - at >= OUT_OF_VIEW) lastSeen.current.delete(seen);
    if (isOnShow || lastSeen.current.has(token)) {
      lastSeen.current.set(token, now);
      return notify(isOnShow ? undefined : 'repeat');
    }
    if (isBusy || result === 'held') return;

    notify(undefined);
    lastSeen.current.set(token, now);
    turn.current = { token, endsAt: Infinity };
    void onCode(token).finally(
      () => (turn.current.endsAt = performance.now() + SHORTEST_TURN),
    );
  }

  return [onSighting, notice];
}
