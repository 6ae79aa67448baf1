import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Introduction,
  ListGroup,
  ListRow,
  Panel,
  Screen,
} from '../../../components';
import { useDataRights } from '../../../hooks/useDataRights';

const CONTENTS = [
  ['profile', 'person-outline'],
  ['membership', 'card-outline'],
  ['events', 'ticket-outline'],
  ['writing', 'chatbubbles-outline'],
] as const;

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { shareExport } = useDataRights();
  return (
    <Screen
      title={t('privacy.export.title')}
      footer={
        <Button
          write
          icon="share-outline"
          label={t('privacy.export.action')}
          onPress={shareExport}
        />
      }
    >
      <Introduction
        heading={t('privacy.export.heading')}
        lead={t('privacy.export.lead')}
      />
      <ListGroup>
        {CONTENTS.map(([part, icon]) => (
          <ListRow
            key={part}
            icon={icon}
            title={t(`privacy.export.${part}.title`)}
            detail={t(`privacy.export.${part}.detail`)}
          />
        ))}
      </ListGroup>
      <Panel
        tone="info"
        icon="lock-closed-outline"
        message={t('privacy.export.keepSafe')}
      />
    </Screen>
  );
}
