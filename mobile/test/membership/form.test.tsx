import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aUser, page, refusal, renderApp } from '../support/renderApp';
import { aCard, anOffer, NO_CARD_YET, press, UNPAID } from './samples';

const KNOWN = {
  birth_date: '1957-03-14',
  city: 'Torino',
  tax_code: 'ZZZTST57C54H501Y',
  phone: '+393000000000',
};

const openForm = (details = {}, replies = {}) =>
  renderApp({
    user: aUser(details),
    path: 'membership',
    now: '2027-11-10T10:00:00Z',
    replies: { ...NO_CARD_YET, 'POST /me/memberships': UNPAID, ...replies },
  });
const sentBy = (app) =>
  app.server.requestsTo('POST /me/memberships').map(({ body }) => body);
async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** As the native pickers do, it answers with that day in the zone that it was given. */
async function pickBirthDate(day) {
  await press('Date of birth');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('date-wheels').props;
  const picked = new Date(`${day}T00:00:00Z`);
  expect(picker.timeZoneName).toBe('GMT');
  expect(picker.minimumDate < picked && picked < picker.maximumDate).toBe(true);
  await act(async () => picker.onValueChange({}, picked));
  if (Platform.OS === 'ios') await press('Done');
}

test('a birth date in 1938 is sent as that day, with the rest tidied, and Payment opens', async () => {
  const app = await openForm();
  await pickBirthDate('1938-01-01');
  expect(screen.getByText('1 January 1938')).toBeOnTheScreen();
  await type('City', ' Forlì ');
  await type('Tax code', 'zzz tst 38a01 h501b');
  await type('Phone', '0039 300 000 0000');
  await press('Continue to payment');

  await screen.findByText('How would you like to pay?');
  expect(sentBy(app)).toEqual([
    {
      birth_date: '1938-01-01',
      city: 'Forlì',
      tax_code: 'ZZZTST38A01H501B',
      phone: '+393000000000',
      year: 2027,
    },
  ]);
});

test('each fault is named under its field before anything is sent', async () => {
  const app = await openForm();
  await press('Continue to payment');
  await waitFor(() =>
    expect(screen.getAllByText('Fill this in.')).toHaveLength(4),
  );
  await type('Tax code', 'ZZZTST57C54H501A');
  await screen.findByText(/^The last letter does not match/);

  await type('Tax code', KNOWN.tax_code);
  await type('City', KNOWN.city);
  await type('Phone', KNOWN.phone);
  await pickBirthDate('2011-11-11');
  await screen.findByText('You must be 16 or older to join.');
  await pickBirthDate('1957-03-15');
  await screen.findByText('This tax code does not match the date of birth.');
  await pickBirthDate(KNOWN.birth_date);
  await waitFor(() => expect(screen.queryAllByRole('alert')).toEqual([]));
  expect(sentBy(app)).toEqual([]);
});

test('in November either year can be chosen, and a refusal keeps what was typed', async () => {
  const app = await openForm(KNOWN, {
    'GET /membership/offers': page([anOffer(2027), anOffer(2028)]),
    'POST /me/memberships': refusal(409, { message: 'Not today.' }),
  });
  await screen.findByText('Valid until 31 December 2027');
  await press(/1 January – 31 December 2028/, 'radio');
  await type('City', 'Asti');
  await press('Continue to payment');

  await screen.findByText('Not today.');
  expect(sentBy(app)).toEqual([{ ...KNOWN, city: 'Asti', year: 2028 }]);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Asti');
});

test.each([
  ['You are a member', { 'GET /me/card': { card: aCard(2027) } }],
  [
    'Your membership was revoked',
    { 'GET /me/card': { card: aCard(2027, { status: 'revoked' }) } },
  ],
  ['Membership is not open yet', { 'GET /membership/offers': page([]) }],
  ['This didn’t load', { 'GET /membership/offers': refusal(500) }],
])('"%s" takes the form’s place', async (title, replies) => {
  await openForm(KNOWN, replies);
  await screen.findByText(title);
  expect(screen.queryByText('Continue to payment')).toBeNull();
});
