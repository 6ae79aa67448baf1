import { getPostSending, previewPostNotice } from '@arengo/contract/news';
import { countAudience, countDeliveries } from '../notifications/deliveries';
import { broadcasts } from '../notifications/tables';
import { census } from '../people/census';
import { route } from '../platform/http/route';
import { announces, importantNews, wordPost } from './importantNews';

const countReaders = census(({ db }) => countAudience(db, importantNews.topic));

export const previewPostNoticeRoute = route(
  previewPostNotice,
  async (context, { body }) => ({
    notice: {
      ...wordPost(body),
      people: await countReaders(context),
    },
  }),
);

export const getPostSendingRoute = route(
  getPostSending,
  async ({ db }, { params }) => {
    const sendings = await db
      .select({ id: broadcasts.id, send_at: broadcasts.due_at })
      .from(broadcasts)
      .where(announces(params.id));
    const [sending = null] = await countDeliveries(db, sendings);
    return { sending };
  },
);
