import {
  getDocumentFile,
  type PublishedDocument,
} from '@arengo/contract/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListRow, ProgressBar, Text } from '../../../components';
import { useDownload } from '../../../hooks/useDownload';
import { useFormat } from '../../../hooks/useFormat';
import { styles } from './styles';

export function DocumentRow({
  document: { id, title, size_bytes },
}: {
  document: PublishedDocument;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, cancel, progress, error } = useDownload({
    endpoint: getDocumentFile,
    params: { id },
    title,
    type: 'pdf',
  });

  if (progress !== undefined) {
    return (
      <>
        <ListRow
          title={title}
          detail={t('documents.progress', {
            percent: Math.floor(progress * 100),
          })}
          trailing={<Icon name="close-circle-outline" />}
          onPress={cancel}
        />
        <View style={styles.underRow}>
          <ProgressBar value={progress} label={t('documents.downloading')} />
        </View>
      </>
    );
  }
  return (
    <>
      <ListRow
        title={title}
        detail={`PDF · ${format.fileSize(size_bytes)}`}
        trailing={<Icon name={error ? 'refresh' : 'download-outline'} />}
        onPress={open}
      />
      {error ? (
        <Text role="alert" variant="small" color="bad" style={styles.underRow}>
          {error}
        </Text>
      ) : null}
    </>
  );
}
