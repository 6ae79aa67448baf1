let serverIsAheadMs = 0;

export function noteServerTime(dateHeader: string | null): void {
  if (dateHeader) serverIsAheadMs = Date.parse(dateHeader) - Date.now();
}

/** The server decides what has begun or ended, whatever this computer's clock says. */
export function serverNow(): Date {
  return new Date(Date.now() + serverIsAheadMs);
}
