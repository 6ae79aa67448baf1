import type { updateMe } from '@arengo/contract/accounts';
import type { InputOf } from '@arengo/contract/core';
import { messageOf } from '../../../api/apiError';
import { useUpdateMeMutation } from '../../../api/profile.api';

export type Preferences = InputOf<typeof updateMe>['body'];

/** For a sheet, which closes once the change is saved, or stays and shows why it was not. */
export function useSavePreferences(
  onSaved: () => void,
): [save: (body: Preferences) => Promise<void>, failure?: string] {
  const [update, { error }] = useUpdateMeMutation();
  async function save(body: Preferences): Promise<void> {
    if (!(await update({ body })).error) onSaved();
  }
  return [save, error && messageOf(error)];
}
