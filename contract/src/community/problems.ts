import { defineProblems } from '../core';
import { POSTS_PER_HOUR } from './post';

export const communityProblems = defineProblems({
  too_many_posts: {
    status: 429,
    en: `You can post ${POSTS_PER_HOUR} times an hour.`,
    it: `Puoi pubblicare ${POSTS_PER_HOUR} messaggi all’ora.`,
  },
  posting_suspended: {
    status: 403,
    en: 'A moderator has suspended you from posting.',
    it: 'La moderazione ha sospeso la tua possibilità di scrivere.',
  },
  thread_hidden: {
    status: 409,
    en: 'A hidden thread takes no replies.',
    it: 'Non si può rispondere a una discussione nascosta.',
  },
  own_post: {
    status: 409,
    en: 'You can’t report your own post, but you can delete it.',
    it: 'Non puoi segnalare un tuo messaggio, ma puoi eliminarlo.',
  },
  cannot_block_self: {
    status: 409,
    en: 'You can’t block yourself.',
    it: 'Non puoi bloccare il tuo stesso account.',
  },
  already_moderated: {
    status: 409,
    en: 'Another moderator has already decided on this post.',
    it: 'Un’altra persona della moderazione ha già deciso su questo messaggio.',
  },
});
