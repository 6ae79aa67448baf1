/** None when the edit is already in place, as after a lost reply. */
export function changedFields(
  saved: Record<string, unknown>,
  edit: Record<string, unknown>,
): string[] {
  return Object.keys(edit).filter((name) => edit[name] !== saved[name]);
}
