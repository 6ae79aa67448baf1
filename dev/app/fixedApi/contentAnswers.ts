import { listDocuments } from '@arengo/contract/documents';
import { getEvent, listEvents } from '@arengo/contract/events';
import { getMovement } from '@arengo/contract/movement';
import { getNewsPost, listNews } from '@arengo/contract/news';
import { listSupportTickets } from '@arengo/contract/support';
import { answer, byId, onePage, type Answer } from './answer';
import { events, movement, posts, statute } from './content';

const passes = (value: string, filter: string | undefined): boolean =>
  !filter || value === filter;

export const contentAnswers: Answer[] = [
  answer(getMovement, () => movement),
  answer(listNews, ({ query }) =>
    onePage(posts.filter((post) => passes(post.category, query.category))),
  ),
  answer(getNewsPost, ({ params }) => byId(posts, params.id)),
  answer(listEvents, ({ query }) =>
    onePage(
      events.filter(
        (event) =>
          passes(event.type, query.type) && passes(event.region, query.region),
      ),
    ),
  ),
  answer(getEvent, ({ params }) => byId(events, params.id)),
  answer(listDocuments, () => onePage([statute])),
  answer(listSupportTickets, () => onePage([])),
];
