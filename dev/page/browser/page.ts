import type { Movement } from '@arengo/contract/movement';
import { TEST_LOGINS, TEST_PASSWORD } from '../../logins';
import { aimCamera } from './camera';
import { showClock } from './clock';
import { element, find, perform } from './dom';
import { showMailbox } from './mailbox';
import { createPhone } from './phone';
import { showPushes } from './pushes';
import { ask } from './server';

find('#logins').append(
  ...Object.keys(TEST_LOGINS).map((login) => element('code', login)),
);
find('#password').textContent = TEST_PASSWORD;

const member = createPhone('member');
const staff = createPhone('staff');

const reset = find<HTMLButtonElement>('#reset');
reset.onclick = () =>
  perform(reset, async () => {
    if (!confirm('Erase everything and start again from the demo content?'))
      return;
    await ask('/dev/reset', { body: {} });
    member.wipe();
    staff.wipe();
    location.reload();
  });

aimCamera(staff.frame, member.frame);
showPushes(member);
showMailbox();
showClock(member, (await ask<Movement>('/movement')).time_zone);

member.open();
if (staff.token()) staff.open();
// Someone may have changed the test password, or deleted the account.
else await staff.signInAs('staff').catch(() => staff.open());
