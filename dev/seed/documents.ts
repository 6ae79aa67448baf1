import type { DocumentType } from '@arengo/contract/documents';
import { DAY, after, createFormatter } from '@arengo/contract/time';
import { documents } from '@arengo/server/documents/tables';
import { currentYear } from '@arengo/server/membership/isMember';
import type { Context } from '@arengo/server/platform/context';
import { drawPdf, type PdfSection } from './drawPdf';
import { storeDemoFile } from './storeDemoFile';

function accountsOf(euros: number): PdfSection[] {
  const { money } = createFormatter('en', 'UTC');
  const rows = (percents: Record<string, number>): [string, string][] =>
    Object.entries(percents).map(([label, percent]) => [
      label,
      money(euros * percent),
    ]);
  return [
    [
      'What came in',
      rows({ 'Membership fees': 80, Gifts: 13, Tickets: 7, Total: 100 }),
    ],
    [
      'Where it went',
      rows({
        'Rooms for local groups': 41,
        'Congress and events': 27,
        'Printing and post': 18,
        'Kept in reserve': 14,
        Total: 100,
      }),
    ],
  ];
}

const DOCUMENTS: [
  yearsAgo: number,
  DocumentType,
  title: string,
  PdfSection[],
][] = [
  [
    1,
    'statute',
    'Statute of the movement',
    [
      [
        '1. Purpose',
        'Arengo is a free association of people who want public decisions to be made in the open, by those who will live with them.',
      ],
      [
        '2. Members',
        'Anyone aged sixteen or over may join. Membership lasts for the calendar year, and each member has one vote.',
      ],
      [
        '3. The congress',
        'The congress meets once a year. It approves the programme and the accounts, and elects the secretary, who may serve two terms.',
      ],
    ],
  ],
  [
    1,
    'statute',
    'Rules for local groups',
    [
      [
        'Opening a group',
        'Seven members who live in one town may open a group. Its meetings are public, and are announced a week ahead.',
      ],
    ],
  ],
  [1, 'financial_statement', 'Annual accounts', accountsOf(184_300)],
  [
    1,
    'financial_statement',
    'Auditors’ report',
    [
      [
        'Opinion',
        'We compared the accounts with the bank’s statements and a sample of two hundred receipts, and found that they agree.',
      ],
    ],
  ],
  [2, 'financial_statement', 'Annual accounts', accountsOf(121_700)],
  [
    0,
    'publication',
    'A programme for the cities',
    [
      [
        'Getting about',
        'A bus every fifteen minutes until midnight, and one ticket for bus, tram and train.',
      ],
      [
        'A place to live',
        'A public register of empty buildings, each with a date by which it must be in use.',
      ],
    ],
  ],
  [
    2,
    'publication',
    'How to run an assembly',
    [
      [
        'Before it starts',
        'Put the chairs in a half circle, write the question where all can read it, and say when the meeting will end.',
      ],
    ],
  ],
];

export async function seedDocuments(context: Context): Promise<void> {
  for (const [index, entry] of DOCUMENTS.entries()) {
    const [yearsAgo, type, title, sections] = entry;
    const year = currentYear(context) - yearsAgo;
    const pdf = await drawPdf(`Arengo · ${year}`, title, sections);
    const daysAgo = yearsAgo && (yearsAgo - 1) * 365 + 1 + index;
    await context.db.insert(documents).values({
      type,
      title,
      year,
      stored_name: await storeDemoFile(context, pdf),
      size_bytes: pdf.length,
      published_at: after(context.clock.now(), -daysAgo * DAY),
    });
  }
}
