import { fullName } from '@arengo/contract/accounts';
import {
  reviewStatusSchema,
  type AttachmentKind,
  type CandidacyStatus,
  type Draft,
} from '@arengo/contract/candidacies';
import { DAY, after } from '@arengo/contract/time';
import type { UserRow } from '@arengo/server/accounts/tables';
import {
  attachments,
  candidacies,
  candidacySteps,
} from '@arengo/server/candidacies/tables';
import type { Context } from '@arengo/server/platform/context';
import { found } from '@arengo/server/platform/refusal';
import type { Demo } from '.';
import { drawPdf, type PdfSection } from './drawPdf';
import { storeDemoFile } from './storeDemoFile';

interface Application extends Required<Draft> {
  /** A place in the crowd. Left out, the `member` login. */
  by?: number;
  steps: [CandidacyStatus, daysAgo: number, note?: string][];
}

const APPLICATIONS: Application[] = [
  {
    election_type: 'municipal',
    constituency: 'Torino, district 4',
    motivation:
      'I have run the after-school club in San Donato for six years, and every winter we turn children away for lack of a room. The district owns three buildings that stand empty after five.\n\nI want to open them, and to publish what each costs and who uses it.',
    bio: 'Primary school teacher. I chair the parents’ committee and coach the under-twelves at volleyball.',
    steps: [
      ['submitted', 12.4],
      ['under_review', 8.8],
      ['needs_info', 0.6, 'The back of your ID is missing. Please add it.'],
    ],
  },
  {
    election_type: 'regional',
    constituency: 'Piemonte',
    motivation: 'School buses and regional trains should share one timetable.',
    bio: '',
    steps: [],
  },
  {
    by: 0,
    election_type: 'regional',
    constituency: 'Lombardia',
    motivation:
      'I have commuted from Lodi to Milano for eleven years and logged every delay. The region signs the service contract, so the region can tie its payments to trains that arrive.',
    bio: 'Laboratory technician, and spokesperson of a commuters’ committee of four hundred.',
    steps: [
      ['submitted', 9.7],
      ['under_review', 3.8],
    ],
  },
  {
    by: 1,
    election_type: 'municipal',
    constituency: 'Bologna, Navile',
    motivation:
      'Half of my patients over eighty live alone above the second floor, with no lift. A small fund for stairlifts and a weekly visit would keep many of them out of hospital.',
    bio: 'District nurse for nineteen years. I started the neighbourhood’s medicine delivery round.',
    steps: [
      ['submitted', 15.5],
      ['under_review', 11.7],
      [
        'needs_info',
        11.6,
        'Your CV stops four years ago. Could you bring it up to date?',
      ],
      ['submitted', 4.5],
    ],
  },
  {
    by: 3,
    election_type: 'european',
    constituency: 'Southern Italy',
    motivation:
      'Small towns lose European funds because nobody in the town hall has time to apply. I have written forty such applications, and I know which rules could be halved.',
    bio: 'Economist. I advise a union of twelve mountain municipalities.',
    steps: [['submitted', 1.45]],
  },
  {
    by: 2,
    election_type: 'national',
    constituency: 'Lazio 1',
    motivation:
      'A civil case in my court takes longer than a degree. I want to work on the staffing and the digital files that would let ordinary people afford to be right.',
    bio: 'Court clerk, and a volunteer at a free legal advice desk.',
    steps: [
      ['submitted', 30.6],
      ['under_review', 26.8],
      [
        'accepted',
        19.7,
        'Welcome to the list. The campaign team will call you this week.',
      ],
    ],
  },
];

function papersOf(
  person: UserRow,
  bio: string,
): [AttachmentKind, string, PdfSection][] {
  return [
    [
      'id_document',
      'Specimen: not an identity document',
      [
        'Holder',
        [
          ['Born', person.birth_date ?? ''],
          ['Lives in', person.city ?? ''],
        ],
      ],
    ],
    ['cv', 'Curriculum vitae', ['Profile', bio]],
  ];
}

export async function seedCandidacies(
  context: Context,
  { people }: Demo,
): Promise<void> {
  const { db, clock } = context;
  const daysAgo = (days: number): Date => after(clock.now(), -days * DAY);

  for (const { by, steps: history, ...texts } of APPLICATIONS) {
    const person =
      by === undefined ? people.member : found(people.crowd.slice(by));
    const id = crypto.randomUUID();
    const steps = history.map(([status, days, note], index) => ({
      candidacy_id: id,
      number: index + 1,
      status,
      note,
      reviewer_id: reviewStatusSchema.safeParse(status).success
        ? people.reviewer.id
        : null,
      at: daysAgo(days),
    }));
    const created_at = steps[0]?.at ?? daysAgo(20.5);
    await db.insert(candidacies).values({
      ...texts,
      id,
      user_id: person.id,
      status: steps.at(-1)?.status,
      version: steps.length,
      reviewer_note: steps.findLast((step) => step.reviewer_id)?.note,
      submitted_at: steps.findLast((step) => step.status === 'submitted')?.at,
      created_at,
      updated_at: steps.at(-1)?.at ?? created_at,
    });
    if (steps.length === 0) continue;

    await db.insert(candidacySteps).values(steps);
    for (const [kind, kicker, section] of papersOf(person, texts.bio)) {
      const pdf = await drawPdf(kicker, fullName(person), [section]);
      await db.insert(attachments).values({
        candidacy_id: id,
        kind,
        stored_name: await storeDemoFile(context, pdf),
        mime: 'application/pdf',
        size_bytes: pdf.length,
        created_at,
      });
    }
  }
}
