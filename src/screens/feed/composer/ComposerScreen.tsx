import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormTextField } from '../../../components/FormFields';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Screen } from '../../../components/Screen';
import { STORY_DURATIONS_H } from '../../../contract/stories';
import {
  useComposer,
  type ComposerParams,
} from '../../../hooks/social/useComposer';
import { useUser } from '../../../hooks/useAccount';
import { DESTINATIONS } from '../../../sync/publishDraft';
import { TermsSheet } from '../TermsSheet';
import { AttachmentOptions } from './AttachmentOptions';
import { AttachmentPreview } from './AttachmentPreview';

export function ComposerScreen({
  route,
}: StaticScreenProps<ComposerParams>): ReactElement {
  const { t } = useTranslation();
  const { user } = useUser();
  const composer = useComposer(route.params);
  const { destination, attachment, errorText, deniedPermission, termsPrompt } =
    composer;
  const isPost = destination === 'post';

  return (
    <Screen
      title={t(isPost ? 'feed.newPost' : 'feed.newStory')}
      footer={
        <>
          {errorText !== null && <Banner tone="error" message={errorText} />}
          <Button
            label={t(`feed.composer.submit.${destination}`)}
            disabled={attachment === null}
            isLoading={composer.isSaving}
            onPress={composer.submitDraft}
          />
        </>
      }
    >
      {attachment?.kind !== 'video' && (
        <ChipGroup
          label={t('feed.composer.destination')}
          isLabelHidden
          layout="equal"
          options={DESTINATIONS}
          getOptionLabel={option => t(`feed.composer.destinations.${option}`)}
          value={destination}
          onChange={composer.setDestination}
        />
      )}
      {isPost ? (
        <FormTextField
          control={composer.captionControl}
          name="caption"
          label={t('feed.composer.caption')}
          multiline
        />
      ) : (
        <ChipGroup
          label={t('feed.composer.duration')}
          layout="equal"
          options={STORY_DURATIONS_H}
          getOptionLabel={count => t('feed.composer.hours', { count })}
          value={composer.durationH}
          onChange={composer.setDurationH}
        />
      )}
      {deniedPermission && <PermissionBanner name={deniedPermission} />}
      {attachment ? (
        <Card style={styles.preview}>
          <AttachmentPreview attachment={attachment} />
          <Button
            variant="plain"
            label={t('feed.composer.remove')}
            onPress={() => composer.replaceAttachment(null)}
          />
        </Card>
      ) : (
        <AttachmentOptions
          allowsVideo={isPost}
          onPickMedia={composer.attachMedia}
          onSelectSession={sessionId =>
            composer.replaceAttachment({ kind: 'session', sessionId })
          }
        />
      )}
      <AppText variant="caption" tone="muted">
        {t(
          user.isPrivate
            ? 'feed.composer.privateAudience'
            : 'feed.composer.openAudience',
        )}
      </AppText>
      {termsPrompt && <TermsSheet {...termsPrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 4, padding: 12, paddingBottom: 4 },
});
