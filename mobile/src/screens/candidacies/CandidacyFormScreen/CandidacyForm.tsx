import {
  ATTACHMENT_RULES,
  MOST_ATTACHMENTS,
  attachmentKindSchema,
  submissionSchema,
  type Candidacy,
} from '@arengo/contract/candidacies';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useMovementQuery } from '../../../api/movement.api';
import {
  DiscardGuard,
  FormError,
  Panel,
  Screen,
  Text,
} from '../../../components';
import { spacing } from '../../../constants';
import { useFormat } from '../../../hooks/useFormat';
import { ActionPair } from '../ActionPair';
import { MembersOnlyPanel, useLacksMembership } from '../MembersOnlyPanel';
import { AttachmentField } from './AttachmentField';
import { styles } from './styles';
import { TextFields } from './TextFields';
import { useCandidacyEditor } from './useCandidacyEditor';

interface Props {
  title: string;
  /** Undefined until a new application is first saved. */
  saved: Candidacy | undefined;
  onCreated: (id: string) => void;
}

export function CandidacyForm({
  title,
  saved,
  onCreated,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lacksMembership = useLacksMembership();
  const { data: movement } = useMovementQuery();
  const { form, uploader, ...editor } = useCandidacyEditor(saved, onCreated);
  const { errors, submitCount } = form.formState;
  const isReturned = saved?.status === 'needs_info';
  const attachments = saved?.attachments ?? [];
  const kinds = attachmentKindSchema.options.filter(
    (kind) =>
      kind !== 'certificate' ||
      movement?.takes_certificates ||
      attachments.some((attachment) => attachment.kind === kind),
  );

  // A text field comes into view by taking the focus. The others must be scrolled to.
  const scroll = useRef<ScrollView>(null);
  const tops = useRef<Partial<Record<string, number>>>({ election_type: 0 });
  const showFirstFault = useEffectEvent(() => {
    const first = submissionSchema.keyof().options.find((name) => errors[name]);
    const y = first && tops.current[first];
    if (y !== undefined) scroll.current?.scrollTo({ y });
  });
  useEffect(() => showFirstFault(), [submitCount]);

  return (
    <Screen
      title={title}
      scrollRef={scroll}
      footer={
        <>
          <FormError message={form.error} />
          <ActionPair
            disabled={uploader.isBusy}
            lesser={{
              label: t(
                isReturned ? 'common.save' : 'candidacies.form.saveDraft',
              ),
              busy: editor.isSaving,
              onPress: editor.saveAndLeave,
            }}
            main={{
              label: t(
                `candidacies.form.${isReturned ? 'resubmit' : 'submit'}`,
              ),
              busy: form.isBusy,
              onPress: form.submit,
            }}
          />
        </>
      }
    >
      {lacksMembership && <MembersOnlyPanel />}
      {isReturned && (
        <Panel
          tone="warn"
          icon="chatbox-ellipses-outline"
          title={t('candidacies.timeline.note')}
          message={saved.reviewer_note ?? undefined}
        />
      )}
      <TextFields form={form} />
      <View style={styles.introduction}>
        <Text role="heading" variant="subheading" color="primary">
          {t('candidacies.files.title')}
        </Text>
        <Text variant="small" color="textSoft">
          {t('candidacies.files.rules', {
            most: MOST_ATTACHMENTS,
            size: format.fileSize(ATTACHMENT_RULES.maxBytes),
          })}
        </Text>
      </View>
      {kinds.map((kind) => (
        <View
          key={kind}
          onLayout={({ nativeEvent }) => {
            tops.current[kind] = nativeEvent.layout.y - spacing.xxl;
          }}
        >
          <AttachmentField
            kind={kind}
            attachments={attachments}
            uploader={uploader}
            error={kind === 'certificate' ? undefined : errors[kind]?.message}
          />
        </View>
      ))}
      <DiscardGuard when={editor.hasUnsavedText} />
    </Screen>
  );
}
