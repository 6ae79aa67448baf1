import { fullName } from '@arengo/contract/accounts';
import type { Person } from '@arengo/contract/people';
import { deletePerson, exportPerson } from '@arengo/contract/privacy';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router-dom';
import { download } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { TaskButton } from '../../components/TaskButton';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { SheetButton } from '../../components/Sheet';
import { ConfirmSheet } from '../../forms/FormSheet';
import { useTexts } from '../../i18n/language';
import { peopleTexts } from './texts';

export function DataRightsPanel({ person }: { person: Person }): ReactElement {
  const t = useTexts(peopleTexts).rights;
  const write = useWrite();
  const navigate = useNavigate();
  const input = { params: { id: person.id } };

  async function erase(): Promise<void> {
    await write(deletePerson, input);
    await navigate('/people', { replace: true });
  }

  return (
    <Panel title={t.title} hint={t.hint}>
      <Row wrap>
        <TaskButton
          startIcon={<IoDownloadOutline aria-hidden />}
          run={() => download(exportPerson, input, `${person.username}.json`)}
        >
          {t.export}
        </TaskButton>
        <SheetButton
          variant="outlined"
          color="error"
          sheet={(close) => (
            <ConfirmSheet
              title={t.question(`${fullName(person)} (@${person.username})`)}
              hint={t.consequences}
              submit={t.confirm}
              done={t.deleted}
              danger
              onSubmit={erase}
              onClose={close}
            />
          )}
        >
          {t.delete}
        </SheetButton>
      </Row>
    </Panel>
  );
}
