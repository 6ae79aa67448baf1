import {
  correctPerson,
  correctionSchema,
  getPerson,
  type Person,
} from '@arengo/contract/people';
import type { ReactElement } from 'react';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { Columns } from '../../components/Columns';
import { TextField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { orNone } from '../../forms/typedValues';
import { useSharedEdit } from '../../forms/useSharedEdit';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import {
  MemberDetailsFields,
  memberDetailsAsTyped,
} from './MemberDetailsFields';
import { peopleTexts } from './texts';

const { shape } = correctionSchema;
const correctionForm = correctionSchema.extend({
  email: orNone(shape.email.unwrap()),
  phone: orNone(shape.phone.unwrap()),
  birth_date: orNone(shape.birth_date.unwrap()),
  city: orNone(shape.city.unwrap()),
  tax_code: orNone(shape.tax_code.unwrap()),
});

export function CorrectionSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactElement {
  const t = useTexts(peopleTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const params = { id: person.id };
  const { changesIn, ...editing } = useSharedEdit({
    record: person,
    schema: correctionForm,
    toForm: (saved) => ({
      first_name: saved.first_name,
      last_name: saved.last_name,
      email: saved.email ?? '',
      ...memberDetailsAsTyped(saved),
    }),
    reload: () => call(getPerson, { params }),
  });
  return (
    <FormSheet
      {...editing}
      title={t.correctTitle}
      hint={t.correctHint}
      submit={common.save}
      done={common.saved}
      onSubmit={(values) =>
        write(correctPerson, { params, body: changesIn(values) })
      }
      onClose={onClose}
    >
      <Columns>
        <TextField name="first_name" label={t.fields.first_name} />
        <TextField name="last_name" label={t.fields.last_name} />
      </Columns>
      <TextField
        name="email"
        label={t.fields.email}
        hint={t.emailHint}
        inputMode="email"
      />
      <MemberDetailsFields />
    </FormSheet>
  );
}
