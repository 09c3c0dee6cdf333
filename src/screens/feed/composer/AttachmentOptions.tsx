import { Camera, Film, Image, Target, Video } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SessionRow } from '../../../components/scoring/SessionRow';
import { Sheet } from '../../../components/Sheet';
import { MEDIA_LIMITS, type MediaKind } from '../../../contract/media';
import { useSessionList } from '../../../hooks/train/useSessionList';
import type { MediaSource } from '../../../services/mediaPicker';

interface SessionSheetProps {
  onSelect(sessionId: string): void;
  onClose(): void;
}

function SessionSheet({ onSelect, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { summaries, loadMore } = useSessionList();
  return (
    <Sheet
      title={t('feed.composer.chooseSession')}
      isScrollable={false}
      isFullHeight
      onClose={onClose}
    >
      <List
        data={summaries?.filter(
          ({ finishedAt, origin }) => finishedAt !== null && origin !== 'guest',
        )}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => (
          <SessionRow summary={item} onPress={() => onSelect(item.id)} />
        )}
        onEndReached={loadMore}
        emptyState={
          summaries ? (
            <EmptyState icon={Target} title={t('feed.composer.noSessions')} />
          ) : (
            <LoadingState />
          )
        }
      />
    </Sheet>
  );
}

interface Props {
  allowsVideo: boolean;
  onPickMedia(kind: MediaKind, source: MediaSource): void;
  onSelectSession(sessionId: string): void;
}

export function AttachmentOptions({
  allowsVideo,
  onPickMedia,
  onSelectSession,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const videoLimit = t('feed.composer.videoLimit', {
    seconds: MEDIA_LIMITS.maxVideoSec,
  });
  return (
    <>
      <ListRow
        icon={Image}
        title={t('feed.composer.choosePhoto')}
        onPress={() => onPickMedia('photo', 'library')}
      />
      <ListRow
        icon={Camera}
        title={t('feed.composer.takePhoto')}
        onPress={() => onPickMedia('photo', 'camera')}
      />
      {allowsVideo && (
        <>
          <ListRow
            icon={Film}
            title={t('feed.composer.chooseVideo')}
            subtitle={videoLimit}
            onPress={() => onPickMedia('video', 'library')}
          />
          <ListRow
            icon={Video}
            title={t('feed.composer.recordVideo')}
            subtitle={videoLimit}
            onPress={() => onPickMedia('video', 'camera')}
          />
        </>
      )}
      <ListRow
        icon={Target}
        title={t('feed.composer.sessionCard')}
        subtitle={t('feed.composer.sessionCardHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SessionSheet
          onSelect={onSelectSession}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
