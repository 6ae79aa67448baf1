import type { candidacies as english } from '../en/candidacies';

export const candidacies: typeof english = {};
