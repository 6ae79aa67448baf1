import {
  errorSchema,
  type ErrorBody,
  type Problem,
  problems,
} from '@arengo/contract/core';
import { currentLanguage, i18n } from '../i18n';
import type { HttpReply } from '../services/HttpTransport';

/** A failed call. Its message is ready to show, in the reader's language. */
export interface ApiError extends ErrorBody {
  /** 0 when the server gave no answer. */
  status: number;
  retryAfterSeconds?: number;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error
  );
}

export function messageOf(error: unknown): string {
  return isApiError(error) ? error.message : i18n.t('common.errors.unexpected');
}

export function unreachableError(): ApiError {
  return {
    status: 0,
    code: 'unreachable',
    message: i18n.t('common.errors.unreachable'),
  };
}

export function problemError(problem: Problem): ApiError {
  return {
    status: problem.status,
    code: problem.code,
    message: problem[currentLanguage()],
  };
}

export function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (seconds < 60) return i18n.t('common.wait.seconds', { count: seconds });
  if (minutes < 120) return i18n.t('common.wait.minutes', { count: minutes });
  return i18n.t('common.wait.hours', { count: Math.ceil(minutes / 60) });
}

export function replyError({ status, headers, body }: HttpReply): ApiError {
  // A proxy in front of the server answers in a shape of its own.
  const said =
    errorSchema.safeParse(body).data ??
    problemError(
      Object.values(problems).find((problem) => problem.status === status) ??
        problems.server_fault,
    );
  const retryAfterSeconds = Number(headers['retry-after']);
  if (!retryAfterSeconds) return { ...said, status };
  return {
    ...said,
    status,
    retryAfterSeconds,
    message: `${said.message} ${describeWait(retryAfterSeconds)}`,
  };
}
