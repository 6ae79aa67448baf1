import { REPORTS_TO_HIDE } from '@arengo/contract/community';
import { DAY, HOUR, MINUTE, after } from '@arengo/contract/time';
import { posts, reports } from '@arengo/server/community/tables';
import type { Context } from '@arengo/server/platform/context';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Demo } from '.';
import { STALL_PICTURE } from './stallPicture';
import { storeDemoFile } from './storeDemoFile';

/** A test login, a place in the crowd, or null for a deleted account. */
type Author = 'member' | 'supporter' | 'staff' | 'moderator' | number | null;
type DemoPost = [author: Author, body: string, reasons?: string[]];

interface DemoThread {
  title: string;
  lastActive: number;
  picture?: string;
  /** The opening post, then the replies. */
  posts: DemoPost[];
}

const BETWEEN_POSTS = 37 * MINUTE;

const THREADS: DemoThread[] = [
  {
    title: 'Sharing a car from Torino to the congress',
    lastActive: 5 * MINUTE,
    posts: [
      ['supporter', 'Three seats free, leaving Porta Susa at 6:30.'],
      ['member', 'One for me, please. I’ll bring the coffee.'],
      [1, 'Could you stop in Asti? I can wait at the motorway exit.'],
      ['supporter', 'Asti is on the way, so yes. That leaves one seat.'],
      [
        6,
        'If it fills up, four of us are taking the 6:50 train. A fifth would get us all the group fare.',
      ],
    ],
  },
  {
    title: 'Leaflets for Saturday’s market',
    lastActive: HOUR,
    picture: STALL_PICTURE,
    posts: [
      [
        'moderator',
        'Who can help fold on Friday evening? Here is Noemi’s sketch of the stall.',
      ],
      ['staff', 'I can come from seven, and I have a folding table.'],
      [9, 'Let’s print fifty in large type too. People asked last time.'],
    ],
  },
  {
    title: 'Earn 500 euros a day from your sofa',
    lastActive: 3 * HOUR,
    posts: [
      [
        40,
        'Only for friends of the movement! Write to me today, places are limited.',
        ['spam', 'spam', 'He asked my mother for her card number.'],
      ],
    ],
  },
  {
    title: 'Should the library open on Sundays?',
    lastActive: 20 * HOUR,
    posts: [
      [
        'member',
        'Students in our district have nowhere quiet to go at the weekend. I’d like to bring a proposal to the next assembly. What would it take?',
      ],
      [3, 'Two staff and the heating. Our town tried it for a winter first.'],
      [17, 'Only someone who has never worked would ask for this.', ['abuse']],
      [7, 'I work there. Ask us early, and you’ll find we have ideas too.'],
    ],
  },
  {
    title: 'Notes from the transport group',
    lastActive: 3 * DAY,
    posts: [
      [
        null,
        'What we agreed, and three open questions.\n\nWe will ask for a night bus to the hospital, and one ticket for bus and train. Still open: who counts passengers, which stops come first, and when we meet the council.',
      ],
      [2, 'I can count at the hospital stop on Tuesday nights.'],
    ],
  },
  {
    title: 'New here, from Lecce',
    lastActive: 6 * DAY,
    posts: [[11, 'I signed up last week. Is anyone meeting in Salento?']],
  },
];

async function storePicture(
  context: Context,
  svg: string,
): Promise<{ image_path: string; image_ratio: number }> {
  const { data, info } = await sharp(Buffer.from(svg))
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
  return {
    image_path: await storeDemoFile(context, data),
    image_ratio: info.width / info.height,
  };
}

export async function seedCommunity(
  context: Context,
  { people }: Demo,
): Promise<void> {
  const { db, clock } = context;
  const idOf = (author: Author): string | null | undefined =>
    typeof author === 'number'
      ? people.crowd[author]?.id
      : author && people[author].id;

  for (const { title, lastActive, picture, posts: written } of THREADS) {
    const last_activity_at = after(clock.now(), -lastActive);
    const thread = {
      id: randomUUID(),
      title,
      reply_count: written.length - 1,
      ...(picture && (await storePicture(context, picture))),
    };
    for (const [place, [author, body, reasons = []]] of written.entries()) {
      const post = place ? { id: randomUUID(), thread_id: thread.id } : thread;
      const later = thread.reply_count - place;
      const created_at = after(last_activity_at, -later * BETWEEN_POSTS);
      await db.insert(posts).values({
        ...post,
        author_id: idOf(author),
        body,
        created_at,
        last_activity_at,
        hidden: reasons.length >= REPORTS_TO_HIDE,
        reported_at: reasons.length > 0 ? created_at : null,
      });
      for (const [reporter, reason] of reasons.entries()) {
        await db.insert(reports).values({
          target_id: post.id,
          reporter_id: idOf(reporter),
          reason,
          created_at,
        });
      }
    }
  }
}
