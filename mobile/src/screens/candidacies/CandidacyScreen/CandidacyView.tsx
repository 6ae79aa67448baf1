import {
  attachmentKindSchema,
  type Candidacy,
} from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, SectionTitle, Text } from '../../../components';
import { AttachmentRow } from '../AttachmentRow';
import { CandidacyHeadline } from '../CandidacyHeadline';
import { Applicant } from './Applicant';
import { styles } from './styles';
import { Timeline } from './Timeline';

const TEXTS = ['motivation', 'bio'] as const;

interface Props {
  candidacy: Candidacy;
  isOwn: boolean;
}

export function CandidacyView({ candidacy, isOwn }: Props): ReactElement {
  const { t } = useTranslation();
  const files = attachmentKindSchema.options.flatMap((kind) =>
    candidacy.attachments.filter((attachment) => attachment.kind === kind),
  );
  return (
    <>
      <CandidacyHeadline large candidacy={candidacy} />
      {!isOwn && <Applicant applicant={candidacy.applicant} />}
      <Timeline candidacy={candidacy} isOwn={isOwn} />
      {files.length > 0 && (
        <ListGroup title={t('candidacies.files.title')}>
          {files.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} />
          ))}
        </ListGroup>
      )}
      {TEXTS.filter((name) => candidacy[name]).map((name) => (
        <View key={name} style={styles.section}>
          <SectionTitle>{t(`candidacies.fields.${name}`)}</SectionTitle>
          <Text selectable>{candidacy[name]}</Text>
        </View>
      ))}
    </>
  );
}
