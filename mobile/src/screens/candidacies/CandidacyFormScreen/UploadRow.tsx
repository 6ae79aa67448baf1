import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  ProgressBar,
  Text,
} from '../../../components';
import { styles } from './styles';
import type { Upload } from './useUploader';

export function UploadRow({
  upload: { progress = 0, error, retry, drop },
}: {
  upload: Upload;
}): ReactElement {
  const { t } = useTranslation();
  const sending = t('candidacies.files.sending');
  return (
    <View style={styles.file}>
      <Icon
        name={error ? 'alert-circle-outline' : 'cloud-upload-outline'}
        color={error ? 'bad' : 'primary'}
      />
      {error ? (
        <View style={styles.upload}>
          <Text variant="bodyStrong">{t('candidacies.files.notSent')}</Text>
          <Text role="alert" variant="small" color="bad">
            {error}
          </Text>
          {retry && (
            <Button
              compact
              write
              variant="soft"
              label={t('candidacies.files.sendAgain')}
              onPress={retry}
              style={styles.retry}
            />
          )}
        </View>
      ) : (
        <View style={styles.upload}>
          <Text variant="bodyStrong">{`${sending} · ${Math.round(progress * 100)}%`}</Text>
          <ProgressBar value={progress} label={sending} />
        </View>
      )}
      <IconButton
        icon="close"
        color="muted"
        label={t(`candidacies.files.${error ? 'dismiss' : 'stop'}`)}
        onPress={drop}
      />
    </View>
  );
}
