import type { membership as english } from '../en/membership';

export const membership: typeof english = {};
