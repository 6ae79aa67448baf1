import type { Post, PostType } from '@arengo/contract/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBlockPersonMutation,
  useDeleteReplyMutation,
  useDeleteThreadMutation,
} from '../../api/community.api';
import {
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
} from '../../components';
import { showToast } from '../../helpers/toast';
import { useUser } from '../../hooks/useSession';
import { ReportSheet } from './ReportSheet';

interface Props {
  type: PostType;
  post: Post;
  /** The post was deleted, or its author blocked. */
  onGone?: () => void;
}

export function PostMenu(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = props.post.author_name ?? t('community.deletedUser');
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('community.menu.open', { name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OpenMenu {...props} name={name} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function OpenMenu({
  type,
  post: { id, author_id },
  name,
  onGone,
  onClose,
}: Props & { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useUser()?.id === author_id;
  const [action, setAction] = useState<'delete' | 'report' | 'block'>();
  const [deleteThread] = useDeleteThreadMutation();
  const [deleteReply] = useDeleteReplyMutation();
  const [blockPerson] = useBlockPersonMutation();
  const confirmation = { visible: true, danger: true, write: true, onClose };

  if (action === 'report')
    return <ReportSheet type={type} id={id} onClose={onClose} />;

  if (action === 'delete') {
    return (
      <ConfirmSheet
        {...confirmation}
        title={t(`community.menu.deleteTitle.${type}`)}
        message={t(`community.menu.deleteMessage.${type}`)}
        confirmLabel={t('community.menu.delete')}
        onConfirm={async () => {
          const remove = type === 'thread' ? deleteThread : deleteReply;
          await remove({ params: { id } }).unwrap();
          showToast(t('community.menu.deleted'));
          onGone?.();
        }}
      />
    );
  }

  if (action === 'block' && author_id) {
    return (
      <ConfirmSheet
        {...confirmation}
        title={t('community.menu.blockTitle', { name })}
        message={t('community.menu.blockMessage')}
        confirmLabel={t('community.menu.block')}
        onConfirm={async () => {
          await blockPerson({ params: { id: author_id } }).unwrap();
          showToast(t('community.menu.blocked', { name }));
          onGone?.();
        }}
      />
    );
  }

  return (
    <Sheet
      visible
      title={
        isOwn
          ? t('community.menu.ownTitle')
          : t('community.menu.title', { name })
      }
      onClose={onClose}
    >
      <ListGroup plain>
        {isOwn ? (
          <ListRow
            danger
            icon="trash-outline"
            title={t('community.menu.delete')}
            onPress={() => setAction('delete')}
          />
        ) : (
          <ListRow
            icon="flag-outline"
            title={t('community.menu.report')}
            detail={t('community.menu.reportDetail')}
            onPress={() => setAction('report')}
          />
        )}
        {!isOwn && author_id !== null && (
          <ListRow
            danger
            icon="ban-outline"
            title={t('community.menu.block')}
            detail={t('community.menu.blockDetail')}
            onPress={() => setAction('block')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
