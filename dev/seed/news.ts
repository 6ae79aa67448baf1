import type { NewsCategory } from '@arengo/contract/news';
import { HOUR, after } from '@arengo/contract/time';
import { newsPictures, newsPosts } from '@arengo/server/news/tables';
import type { Context } from '@arengo/server/platform/context';
import { drawScene, type Scene } from './newsPictures';
import { storeDemoFile } from './storeDemoFile';

const POSTS: [
  hoursAgo: number,
  NewsCategory,
  Scene | null,
  title: string,
  ...paragraphs: string[],
][] = [
  [
    2,
    'statement',
    'train',
    'Bring back the last train of the evening',
    'Our councillors have asked the region to restore three late services by June, and have shown where the money is.',
    'Since the timetable was cut, nobody who finishes a shift after nine can get home to the valleys without a car. The three services cost less in a year than the region left unspent in its transport fund last autumn.',
    'The amendment goes to the budget committee next week. The sitting is public, and we will be there.',
  ],
  [
    27,
    'speech',
    'school',
    '“No child should need a lift to school”',
    'The full text of Anna Colombo’s address to the city council.',
    'Forty years ago most children in this city walked to school. Today fewer than one in three do. They have not become lazier: we have closed the small schools and widened the roads.',
    'I am asking for twelve streets to be closed to traffic for half an hour, twice a day. Try it for one term, then ask the parents whether they want the cars back.',
  ],
  [
    75,
    'news',
    'village',
    'Five local groups open in Puglia',
    'Supporters in Bari, Lecce, Foggia, Taranto and Ostuni now have a room and a weekly evening of their own.',
    'Each group chose its first subject by a show of hands: bus routes in two towns, and the water network, empty shops and the public library in the others. Everyone is welcome, with or without a card.',
  ],
  [
    130,
    'position',
    'homes',
    'Empty public buildings should become homes',
    'Councils own thousands of rooms that nobody uses. We propose a public register, and a deadline for putting each to use.',
    'A building left empty for two years would be offered to housing cooperatives on a long lease, at a rent that falls as they repair it. The council keeps the freehold.',
  ],
  [
    200,
    'news',
    null,
    'Last year’s accounts are published',
    'Every euro that came in and went out is listed under Transparency.',
    'Membership fees paid for four fifths of our work. We took no gift above five hundred euros, and none from a company.',
  ],
  [
    290,
    'statement',
    'river',
    'After the floods, mend the river first',
    'We stand with the families who are still out of their homes, and thank the volunteers who came with shovels.',
    'The basin authority listed the weak banks six years ago. We ask that those works start before any new road is paid for.',
  ],
  [
    410,
    'position',
    null,
    'A family doctor within twenty minutes',
    'In many hill towns the nearest surgery is an hour away. Shared clinics in town halls would close that gap.',
    'The council gives the room, the health service gives a nurse, and doctors from the valley take a day each in turn.',
  ],
  [
    560,
    'speech',
    'assembly',
    '“An assembly is a place where you can lose”',
    'From the closing speech of the autumn meeting of local groups.',
    'Two of my own motions were voted down this morning. I have seldom been prouder of this movement. If the result were known beforehand, none of you would have taken a train at six to be here.',
  ],
  [
    700,
    'news',
    'library',
    'Ten thousand signatures for Sunday libraries',
    'The petition was handed in on Monday, three weeks ahead of its deadline.',
    'The council must now debate it within ninety days. Thank you to everyone who stood at a market stall in the rain.',
  ],
];

async function storePicture(context: Context, scene: Scene): Promise<string> {
  const id = await storeDemoFile(context, await drawScene(scene));
  await context.db
    .insert(newsPictures)
    .values({ id, uploaded_at: context.clock.now() });
  return id;
}

export async function seedNews(context: Context): Promise<void> {
  for (const [hoursAgo, category, scene, title, ...paragraphs] of POSTS) {
    await context.db.insert(newsPosts).values({
      category,
      title,
      body: paragraphs.join('\n\n'),
      picture_id: scene && (await storePicture(context, scene)),
      published_at: after(context.clock.now(), -hoursAgo * HOUR),
    });
  }
}
