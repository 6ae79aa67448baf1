import {
  ATTACHMENT_RULES,
  type Attachment,
  type AttachmentKind,
} from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Icon, inputStyles, Text, Touchable } from '../../../components';
import { pickDocument } from '../../../helpers/pickDocument';
import { pickPicture } from '../../../helpers/pickPicture';
import { useIsOnline } from '../../../hooks/useConnection';
import { AttachedFile } from './AttachedFile';
import { styles } from './styles';
import { UploadRow } from './UploadRow';
import type { Picker, Uploader } from './useUploader';

const pickFile: Picker = () => pickDocument(ATTACHMENT_RULES);

const SOURCES = [
  {
    label: 'candidacies.files.chooseFile',
    icon: 'attach-outline',
    pick: pickFile,
  },
  {
    label: 'candidacies.files.choosePhoto',
    icon: 'image-outline',
    pick: pickPicture,
  },
] as const;

interface Props {
  kind: AttachmentKind;
  /** Those of every kind. */
  attachments: Attachment[];
  uploader: Uploader;
  /** Shown for as long as the field has no file. */
  error: string | undefined;
}

export function AttachmentField({
  kind,
  attachments,
  uploader,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isUnavailable = !useIsOnline() || uploader.isBusy;
  const name = t(`candidacies.files.kinds.${kind}`);
  const files = attachments.filter((attachment) => attachment.kind === kind);
  const upload = uploader.upload?.kind === kind ? uploader.upload : undefined;
  const lack =
    files.length === 0 && upload?.progress === undefined ? error : undefined;

  return (
    <Field
      label={
        kind === 'certificate'
          ? t('candidacies.files.optional', { kind: name })
          : name
      }
      error={lack}
    >
      <View
        role="group"
        aria-label={name}
        style={[styles.box, lack !== undefined && inputStyles.invalid]}
      >
        {files.map((attachment) => (
          <AttachedFile key={attachment.id} attachment={attachment} />
        ))}
        {upload && <UploadRow upload={upload} />}
        <View
          style={[
            styles.sources,
            (files.length > 0 || upload) && styles.afterFiles,
            lack !== undefined && styles.missing,
          ]}
        >
          {SOURCES.map(({ label, icon, pick }, index) => (
            <Touchable
              key={label}
              aria-label={`${name}: ${t(label)}`}
              accessibilityHint={lack}
              disabled={isUnavailable}
              onPress={() => uploader.add(kind, pick)}
              style={[
                styles.source,
                index > 0 && styles.divided,
                isUnavailable && styles.unavailable,
              ]}
            >
              <Icon name={icon} size={20} />
              <Text
                variant="smallStrong"
                color="primary"
                style={styles.sourceLabel}
              >
                {t(label)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Field>
  );
}
