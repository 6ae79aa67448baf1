import { errorSchema, type Problem } from '@arengo/contract/core';
import { commonTexts } from '../i18n/commonTexts';
import { currentLanguage } from '../i18n/language';

/** A refusal or a lost call. Its message can be shown as it is. */
export class ApiError extends Error {
  constructor(
    message = commonTexts[currentLanguage()].unreachable,
    readonly code = 'unreachable',
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function isProblem(thrown: unknown, problem: Problem): boolean {
  return thrown instanceof ApiError && thrown.code === problem.code;
}

export async function errorOf(response: Response): Promise<ApiError> {
  const { data } = errorSchema.safeParse(
    await response.json().catch(() => undefined),
  );
  // Anything else is a proxy's own page.
  if (!data) return new ApiError();
  const minutes = Math.ceil(Number(response.headers.get('retry-after')) / 60);
  const wait = minutes
    ? ` ${commonTexts[currentLanguage()].waitMinutes(minutes)}`
    : '';
  return new ApiError(data.message + wait, data.code, data.fields);
}
