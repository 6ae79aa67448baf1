import { communityProblems } from '@arengo/contract/community';
import { SECOND } from '@arengo/contract/time';
import { describeWait } from '../../api/apiError';
import { usePostingRightQuery } from '../../api/community.api';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';

/** Why the person can't post just now, with a wait that counts down. */
export function usePostingObstacle(): string | undefined {
  const language = useLanguage();
  const { data: right } = usePostingRightQuery();
  const now = useNow(SECOND);
  if (right?.suspended) return communityProblems.posting_suspended[language];

  const wait = right?.wait_until ? Date.parse(right.wait_until) - now : 0;
  if (wait <= 0) return undefined;
  return `${communityProblems.too_many_posts[language]} ${describeWait(Math.ceil(wait / SECOND))}`;
}
