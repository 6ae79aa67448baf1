import type { Draft } from '@arengo/contract/candidacies';
import { useRef } from 'react';
import {
  useCreateCandidacyMutation,
  useUpdateCandidacyMutation,
} from '../../../api/candidacies.api';

/** Saves the text and gives the application's id. The first save creates it. */
export function useSaveDraft(
  savedId: string | undefined,
  onCreated: (id: string) => void,
): (edits?: Draft) => Promise<string> {
  const [create] = useCreateCandidacyMutation();
  const [update] = useUpdateCandidacyMutation();
  const creation = useRef<Promise<string>>(undefined);

  // Created empty: after a lost reply the next try is then the same write, whatever was typed since.
  async function createEmpty(): Promise<string> {
    try {
      const { id } = await create({ body: {} }).unwrap();
      onCreated(id);
      return id;
    } catch (error) {
      creation.current = undefined;
      throw error;
    }
  }

  return async (edits) => {
    const id = savedId ?? (await (creation.current ??= createEmpty()));
    if (edits) await update({ params: { id }, body: edits }).unwrap();
    return id;
  };
}
