import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCardMarks } from '../../../archery/cardMarks';
import { summarizeSession } from '../../../archery/sessionSummary';
import { Banner } from '../../../components/Banner';
import { LoadingState } from '../../../components/EmptyState';
import type { ComposerAttachment } from '../../../hooks/social/composerAttachment';
import { useSession } from '../../../hooks/useSession';
import { MediaView } from '../MediaView';
import { SessionCard } from '../SessionCard';

function SessionPreview({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const session = useSession(sessionId);
  if (session === undefined) {
    return <LoadingState />;
  }
  if (session === null) {
    return (
      <Banner tone="error" message={t('feed.errors.sessionUnavailable')} />
    );
  }
  return (
    <SessionCard
      card={{ ...summarizeSession(session), marks: getCardMarks(session) }}
    />
  );
}

export function AttachmentPreview({
  attachment,
}: {
  attachment: ComposerAttachment;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('feed.composer.preview');
  if (attachment.kind === 'session') {
    return <SessionPreview sessionId={attachment.sessionId} />;
  }
  if (attachment.kind === 'image') {
    const { base64, ...size } = attachment.image;
    return (
      <MediaView
        {...size}
        kind="photo"
        uri={`data:image/png;base64,${base64}`}
        videoSec={null}
        label={label}
      />
    );
  }
  const { uri, width, height, durationSec } = attachment.file;
  return (
    <MediaView
      kind={attachment.kind}
      uri={uri}
      width={width}
      height={height}
      videoSec={durationSec && Math.round(durationSec)}
      label={label}
    />
  );
}
