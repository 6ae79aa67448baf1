import {
  getAttachmentFile,
  type Attachment,
  type AttachmentKind,
} from '@arengo/contract/candidacies';
import { FILE_TYPES } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, ProgressBar, Text, type IconName } from '../../components';
import { spacing } from '../../constants';
import { useDownload } from '../../hooks/useDownload';
import { useFormat } from '../../hooks/useFormat';

const ICONS: Record<AttachmentKind, IconName> = {
  id_document: 'id-card-outline',
  cv: 'document-text-outline',
  certificate: 'shield-checkmark-outline',
};

const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
} as const;

interface Props {
  attachment: Attachment;
  /** Under a label that already says its kind. */
  inField?: boolean;
}

/** Opens the file in the system's viewer. */
export function AttachmentRow({ attachment, inField }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, candidacy_id, kind, mime, size_bytes, created_at } = attachment;
  const name = t(`candidacies.files.kinds.${kind}`);
  const facts = `${FILE_TYPES[mime]} · ${format.fileSize(size_bytes)}`;
  const added = t('candidacies.files.attached', {
    when: format.ago(created_at),
  });
  const { open, progress, error } = useDownload({
    endpoint: getAttachmentFile,
    params: { id: candidacy_id, attachment_id: id },
    title: name,
    type: EXTENSIONS[mime],
  });

  return (
    <>
      <ListRow
        icon={ICONS[kind]}
        onPress={open}
        {...(inField
          ? { title: facts, detail: added, trailing: null }
          : { title: name, detail: facts })}
      />
      {progress !== undefined && (
        <View style={styles.below}>
          <ProgressBar
            value={progress}
            label={t('candidacies.files.opening')}
          />
        </View>
      )}
      {error ? (
        <Text role="alert" variant="small" color="bad" style={styles.below}>
          {error}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ below: { paddingBottom: spacing.md } });
