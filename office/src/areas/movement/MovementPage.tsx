import {
  getEditedMovement,
  movementFieldsSchema,
  updateMovement,
  type EditedMovement,
} from '@arengo/contract/movement';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import type { z } from 'zod';
import { call } from '../../api/client';
import { useRead, useWrite } from '../../api/hooks';
import { Columns } from '../../components/Columns';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Loaded } from '../../components/states';
import { TextField } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { FormFooter } from '../../forms/FormFooter';
import { orNone } from '../../forms/typedValues';
import { useSharedEdit } from '../../forms/useSharedEdit';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { movementTexts } from './texts';

const { shape } = movementFieldsSchema;
const movementForm = movementFieldsSchema.extend({
  contact_email: orNone(shape.contact_email.unwrap()),
  contact_phone: orNone(shape.contact_phone.unwrap()),
  address: orNone(shape.address.unwrap()),
  payment_instructions: orNone(shape.payment_instructions.unwrap()),
  privacy_notice: orNone(shape.privacy_notice.unwrap()),
});

function movementAsTyped(saved: EditedMovement): z.input<typeof movementForm> {
  return {
    name: saved.name,
    contact_email: saved.contact_email ?? '',
    contact_phone: saved.contact_phone ?? '',
    address: saved.address ?? '',
    payment_instructions: saved.payment_instructions ?? '',
    privacy_notice: saved.privacy_notice ?? '',
  };
}

function MovementForm({
  movement,
}: {
  movement: EditedMovement;
}): ReactElement {
  const t = useTexts(movementTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const notify = useNotify();
  const { changesIn, continueFrom, ...editing } = useSharedEdit({
    record: movement,
    schema: movementForm,
    toForm: movementAsTyped,
    reload: () => call(getEditedMovement, {}),
  });

  async function save(values: z.output<typeof movementForm>): Promise<void> {
    continueFrom(await write(updateMovement, { body: changesIn(values) }));
    notify(common.saved);
  }

  return (
    <Form {...editing} onSubmit={save}>
      <Panel title={t.identity} hint={t.identityHint}>
        <Columns>
          <TextField name="name" label={t.fields.name} />
          <TextField name="address" label={t.fields.address} optional />
          <TextField
            name="contact_email"
            label={t.fields.contact_email}
            inputMode="email"
            optional
          />
          <TextField
            name="contact_phone"
            label={t.fields.contact_phone}
            type="tel"
            optional
          />
        </Columns>
      </Panel>
      <Panel
        title={t.privacy}
        hint={
          movement.privacy_notice
            ? t.noticeVersion(movement.privacy_notice_version)
            : t.noNotice
        }
      >
        <TextField
          name="privacy_notice"
          label={t.fields.privacy_notice}
          rows={6}
        />
      </Panel>
      <Panel
        title={t.paying}
        hint={movement.takes_online_payments ? t.payingOnline : t.payingOffline}
      >
        <TextField
          name="payment_instructions"
          label={t.fields.payment_instructions}
          rows={3}
        />
      </Panel>
      <FormFooter backTo="/overview" />
    </Form>
  );
}

export function MovementPage(): ReactElement {
  const t = useTexts(movementTexts);
  const query = useRead(getEditedMovement, {});
  return (
    <Page title={t.area} narrow>
      <Loaded query={query} fresh>
        {(movement) => <MovementForm movement={movement} />}
      </Loaded>
    </Page>
  );
}
