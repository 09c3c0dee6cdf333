import { Trash2 } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PersonLink } from '../../../components/people/PersonRow';
import { Row } from '../../../components/Row';
import { deleteComment } from '../../../contract/feed';
import { useAgeLabel } from '../../../hooks/social/useAgeLabel';
import type { ListedComment } from '../../../hooks/social/useComments';
import { useSafetyActions } from '../../../hooks/social/useSafetyActions';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useConfirmation';

interface Props {
  comment: ListedComment;
  postAuthorId: string;
}

export function CommentRow({ comment, postAuthorId }: Props): ReactElement {
  const { id, author, text, createdAt, isPending } = comment;
  const { t } = useTranslation();
  const { userId, outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const ageLabel = useAgeLabel(createdAt);
  const safetyActions = useSafetyActions({ kind: 'comment', id }, author);
  const canDelete = userId === author.id || userId === postAuthorId;

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('feed.comments.deleteTitle'),
      message: t('feed.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      outbox.enqueueWrite(
        deleteComment,
        { params: { id } },
        'feed.writes.commentDeletion',
      );
    }
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <PersonLink
          person={author}
          subtitle={isPending ? t('feed.comments.pending') : ageLabel}
        />
        <ActionMenu
          title={t('feed.comments.by', { name: author.displayName })}
          actions={[
            ...safetyActions,
            canDelete && {
              label: t('feed.comments.delete'),
              icon: Trash2,
              isDestructive: true,
              onPress: requestDeletion,
            },
          ]}
        />
      </Row>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 12 },
  header: { marginRight: -8 },
});
