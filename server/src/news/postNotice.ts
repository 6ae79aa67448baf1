import { getPostSending, previewPostNotice } from '@arengo/contract/news';
import { countAudience, countDeliveries } from '../notifications/deliveries';
import { broadcasts } from '../notifications/tables';
import { route } from '../platform/http/route';
import { announces, importantNews, wordPost } from './importantNews';

export const previewPostNoticeRoute = route(
  previewPostNotice,
  async ({ db }, { body }) => ({
    notice: {
      ...wordPost(body),
      people: await countAudience(db, importantNews.topic),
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
