import { Image, Target, Trash2, Video } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { useAccount } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Draft } from '../../../sync/publishDraft';
import { useTheme } from '../../../theme';

const ATTACHMENT_ICONS = { photo: Image, video: Video, session: Target };

function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { id, destination, caption, attachment, error } = draft;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { drafts } = useAccount();
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirmation();
  const isSending = useIsOnline() && error === null;
  const fraction = useStore(drafts.store, ({ upload }) =>
    upload?.draftId === id ? upload.fraction : 0,
  );
  const Icon = ATTACHMENT_ICONS[attachment.kind];

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('feed.drafts.discardTitle'),
      message: t('feed.drafts.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      await drafts.removeDraft(draft);
    }
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <Icon size={22} color={colors.link} />
        <View style={styles.text}>
          <AppText variant="label">
            {t(
              isSending
                ? 'feed.drafts.sending'
                : `feed.drafts.titles.${destination}`,
            )}
          </AppText>
          {destination === 'post' && caption !== '' && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </View>
        <IconButton
          icon={Trash2}
          tone="muted"
          label={t('feed.drafts.discard')}
          onPress={requestDiscard}
        />
      </Row>
      {isSending ? (
        <ProgressBar label={t('feed.drafts.progress')} fraction={fraction} />
      ) : (
        <AppText
          role="alert"
          variant="caption"
          tone={error ? 'error' : 'muted'}
        >
          {error ? getErrorText(error) : t('feed.drafts.waiting')}
        </AppText>
      )}
      {error && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => drafts.retryDraft(id)}
        />
      )}
    </Card>
  );
}

/** The user's unsent posts and stories. */
export function DraftList(): ReactElement[] {
  const drafts = useStore(useAccount().drafts.store, state => state.drafts);
  return drafts.map(draft => <DraftCard key={draft.id} draft={draft} />);
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 6 },
  row: { gap: 12, marginRight: -10 },
  text: { flex: 1 },
});
