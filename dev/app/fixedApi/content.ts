import type { User } from '@arengo/contract/accounts';
import { QR_PREFIXES } from '@arengo/contract/core';
import type { PublishedDocument } from '@arengo/contract/documents';
import type { MovementEvent } from '@arengo/contract/events';
import type { Membership } from '@arengo/contract/membership';
import { DEFAULT_TIME_ZONE, type Movement } from '@arengo/contract/movement';
import type { NewsPost } from '@arengo/contract/news';
import { instantOf, wallClock } from '@arengo/contract/time';
import { TEST_LOGINS } from '../../logins';

const today = wallClock(Date.now(), DEFAULT_TIME_ZONE).startOf('day');

function at(daysFromToday: number, hour: number): string {
  return instantOf(
    today.add(daysFromToday, 'day').hour(hour),
    DEFAULT_TIME_ZONE,
  ).toISOString();
}

export function fixedId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const movement: Movement = {
  name: 'Arengo',
  time_zone: DEFAULT_TIME_ZONE,
  contact_email: 'info@arengo.test',
  contact_phone: null,
  address: null,
  privacy_notice:
    'This build talks to no server. Nothing that you type leaves the device.',
  privacy_notice_version: 1,
  takes_online_payments: true,
  takes_certificates: true,
  payment_retention_years: 10,
  payment_instructions: null,
};

export const member: User = {
  ...TEST_LOGINS.member,
  id: fixedId(1),
  email: 'member@arengo.test',
  username: 'member',
  phone: null,
  birth_date: null,
  city: 'Torino',
  tax_code: null,
  roles: ['supporter'],
  language: 'en',
  has_password: true,
  privacy_consent_at: at(-200, 9),
  marketing_consent: false,
  notif_prefs: { events: true, news: true, community: true, candidacy: true },
  followed_regions: null,
  usual_reminders: ['evening_before', 'two_hours'],
  quiet_hours: true,
  created_at: at(-200, 9),
};

export const card: Membership = {
  id: fixedId(2),
  user_id: member.id,
  year: today.year(),
  card_number: '0048213',
  status: 'active',
  qr_token: `${QR_PREFIXES.card}5E1F0A9C3B7D4862A0C1E9F37B5D2468`,
  fee_cents: 2000,
  paid_at: at(0, 0),
  expires_at: `${today.year()}-12-31`,
};

export const posts: NewsPost[] = [
  {
    id: fixedId(10),
    category: 'statement',
    title: 'Bring back the last train of the evening',
    body: 'Our councillors have asked the region to restore three late services by June.',
    image_url: null,
    published_at: at(-1, 17),
  },
  {
    id: fixedId(11),
    category: 'news',
    title: 'Five local groups open in Puglia',
    body: 'Each now has a room and a weekly evening of its own.',
    image_url: null,
    published_at: at(-4, 10),
  },
];

const assembly: MovementEvent = {
  id: fixedId(20),
  title: 'Neighbourhood assembly',
  type: 'local_meeting',
  description: 'An open evening on buses, rents and the library’s hours.',
  venue: 'Casa del Quartiere',
  city: 'Torino',
  region: 'Piemonte',
  lat: null,
  lng: null,
  starts_at: at(2, 18),
  ends_at: at(2, 20),
  capacity: 80,
  seats_left: 31,
  price_cents: 0,
  members_only: false,
  status: 'published',
  cancel_reason: null,
  moved_from: null,
};

export const events: MovementEvent[] = [
  assembly,
  {
    ...assembly,
    id: fixedId(21),
    title: 'National congress',
    type: 'congress',
    description: 'Delegates from every region vote on the programme.',
    venue: 'Palazzo dei Congressi',
    city: 'Bologna',
    region: 'Emilia-Romagna',
    starts_at: at(16, 10),
    ends_at: at(16, 18),
    capacity: 1200,
    price_cents: 1000,
    members_only: true,
  },
];

export const statute: PublishedDocument = {
  id: fixedId(30),
  type: 'statute',
  title: 'Statute of the movement',
  year: today.year() - 1,
  file_path: `/documents/${fixedId(30)}/file`,
  size_bytes: 348_000,
  published_at: at(-200, 9),
  version: 1,
};
