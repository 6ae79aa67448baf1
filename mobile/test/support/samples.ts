import { randomUUID } from 'node:crypto';

export const aUser = (fields = {}) => ({
  id: randomUUID(),
  email: 'giulia@example.org',
  username: 'giulia',
  first_name: 'Giulia',
  last_name: 'Ferraro',
  phone: null,
  birth_date: null,
  city: null,
  tax_code: null,
  roles: ['supporter'],
  language: 'en',
  has_password: true,
  privacy_consent_at: '2026-01-10T09:00:00.000Z',
  marketing_consent: false,
  notif_prefs: { events: true, news: true, community: true, candidacy: true },
  followed_regions: null,
  usual_reminders: ['evening_before', 'two_hours'],
  quiet_hours: true,
  created_at: '2026-01-10T09:00:00.000Z',
  ...fields,
});

export const aMovement = (fields = {}) => ({
  name: 'Arengo',
  time_zone: 'Europe/Rome',
  contact_email: 'info@example.org',
  contact_phone: null,
  address: null,
  privacy_notice: 'How we use your data.',
  privacy_notice_version: 1,
  takes_online_payments: true,
  takes_certificates: true,
  payment_retention_years: 10,
  payment_instructions: null,
  ...fields,
});

export const aPost = (fields = {}) => ({
  id: randomUUID(),
  category: 'news',
  title: 'Five local groups open',
  body: 'Each has a room of its own.\n\nEveryone is welcome.',
  image_url: null,
  published_at: '2026-03-02T09:00:00.000Z',
  ...fields,
});
