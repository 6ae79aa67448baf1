import type { Attachment } from '@arengo/contract/candidacies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemoveAttachmentMutation } from '../../../api/candidacies.api';
import { ConfirmSheet, IconButton } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { AttachmentRow } from '../AttachmentRow';
import { styles } from './styles';

export function AttachedFile({
  attachment,
}: {
  attachment: Attachment;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [remove] = useRemoveAttachmentMutation();
  const [isAsking, setAsking] = useState(false);
  const { id, candidacy_id, kind } = attachment;

  return (
    <View style={styles.file}>
      <View style={styles.words}>
        <AttachmentRow inField attachment={attachment} />
      </View>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={`${t(`candidacies.files.kinds.${kind}`)}: ${t('candidacies.files.remove')}`}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        write
        visible={isAsking}
        title={t('candidacies.files.removeTitle')}
        message={t('candidacies.files.removeMessage')}
        confirmLabel={t('candidacies.files.remove')}
        onConfirm={() =>
          remove({ params: { id: candidacy_id, attachment_id: id } }).unwrap()
        }
        onClose={() => setAsking(false)}
      />
    </View>
  );
}
