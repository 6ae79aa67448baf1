import { fullName } from '@arengo/contract/accounts';
import type { Role } from '@arengo/contract/core';
import {
  changeRoles,
  grantedRoleSchema,
  type Person,
} from '@arengo/contract/people';
import { useState, type ReactElement } from 'react';
import { useWrite } from '../../api/hooks';
import { Badge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { TwoLines } from '../../components/TwoLines';
import { SwitchField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { changesFrom } from '../../forms/useSharedEdit';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { peopleTexts } from './texts';

export function RoleBadges({ roles }: { roles: Role[] }): ReactElement {
  const t = useTexts(peopleTexts);
  return (
    <Row spacing={0.75} wrap>
      {roles.map((role) => (
        <Badge key={role} tone="info">
          {t.roleNames[role]}
        </Badge>
      ))}
    </Row>
  );
}

function RolesSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactElement {
  const t = useTexts(peopleTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const [seen] = useState(() =>
    Object.fromEntries(
      grantedRoleSchema.options.map((role) => [
        role,
        person.roles.includes(role),
      ]),
    ),
  );
  const form = useSchemaForm(changeRoles.body, seen);
  return (
    <FormSheet
      title={t.rolesOf(fullName(person))}
      submit={common.save}
      done={common.saved}
      form={form}
      // Only the switches that were moved, which leaves another admin's change standing.
      onSubmit={(roles) =>
        write(changeRoles, {
          params: { id: person.id },
          body: changesFrom(seen, roles),
        })
      }
      onClose={onClose}
    >
      {grantedRoleSchema.options.map((role) => (
        <SwitchField
          key={role}
          name={role}
          label={t.roleNames[role]}
          hint={t.roleHints[role]}
        />
      ))}
    </FormSheet>
  );
}

export function RolesPanel({ person }: { person: Person }): ReactElement {
  const t = useTexts(peopleTexts);
  return (
    <Panel
      title={t.roles}
      action={
        <SheetButton
          size="small"
          sheet={(close) => <RolesSheet person={person} onClose={close} />}
        >
          {t.changeRoles}
        </SheetButton>
      }
    >
      {person.roles.map((role) => (
        <TwoLines
          key={role}
          main={t.roleNames[role]}
          detail={t.roleHints[role]}
        />
      ))}
    </Panel>
  );
}
