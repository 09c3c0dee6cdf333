import type { StaticScreenProps } from '@react-navigation/native';
import { ImageMinus, ImagePlus, Share2 } from '../../../icons';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Columns, Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import type { ShareCardParams } from '../../../hooks/cards/cardSubject';
import {
  useCardEditor,
  type CardEditor,
} from '../../../hooks/cards/useCardEditor';
import { useCardExport } from '../../../hooks/cards/useCardExport';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { CARD_SIZE, ShareCard } from './ShareCard';

const SCHEMES = ['dark', 'light'] as const;

/** Scales the card to fit, so that its layout is the same on every phone. */
function CardPreview({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const scale =
    size &&
    Math.min(size.width / CARD_SIZE.width, size.height / CARD_SIZE.height);
  return (
    <View
      role="group"
      aria-label={t('cards.preview')}
      onLayout={handleLayout}
      style={styles.preview}
    >
      {scale !== null && (
        <View style={[styles.card, { transform: [{ scale }] }]}>
          {children}
        </View>
      )}
    </View>
  );
}

function DesignControls({ editor }: { editor: CardEditor }): ReactElement {
  const { t } = useTranslation();
  const { design, updateDesign } = editor;
  return (
    <>
      {editor.deniedPermission && (
        <PermissionBanner name={editor.deniedPermission} />
      )}
      <ChipGroup
        label={t('cards.kind')}
        isLabelHidden
        layout="scroll"
        options={editor.availableKinds}
        getOptionLabel={kind => t(`cards.kinds.${kind}`)}
        value={design.kind}
        onChange={kind => updateDesign({ kind })}
      />
      <Row>
        <View style={styles.schemes}>
          <ChipGroup
            label={t('cards.theme')}
            isLabelHidden
            layout="equal"
            options={SCHEMES}
            getOptionLabel={scheme => t(`account.appearances.${scheme}`)}
            value={design.scheme}
            onChange={scheme => updateDesign({ scheme })}
          />
        </View>
        {design.photoUri ? (
          <IconButton
            variant="filled"
            icon={ImageMinus}
            label={t('cards.removePhoto')}
            onPress={() => updateDesign({ photoUri: null })}
          />
        ) : (
          <IconButton
            variant="filled"
            icon={ImagePlus}
            label={t('cards.addPhoto')}
            onPress={editor.pickPhoto}
          />
        )}
      </Row>
      {editor.availableLanguages.length > 1 && (
        <ChipGroup
          label={t('account.language')}
          isLabelHidden
          layout="equal"
          options={editor.availableLanguages}
          getOptionLabel={language => LANGUAGE_NAMES[language]}
          value={design.language}
          onChange={editor.selectLanguage}
        />
      )}
    </>
  );
}

export function ShareCardScreen({
  route,
}: StaticScreenProps<ShareCardParams>): ReactElement {
  const { t } = useTranslation();
  const editor = useCardEditor(route.params);
  const { cardRef, pendingDestination, exportCard } = useCardExport();
  const { content, design } = editor;

  if (!content) {
    return (
      <Screen title={t('cards.title')}>
        {content === null ? (
          <EmptyState
            icon={Share2}
            title={t('cards.emptyTitle')}
            message={t('cards.emptyMessage')}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('cards.title')}
      isScrollable={false}
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('cards.postStory')}
            isLoading={pendingDestination === 'story'}
            onPress={() => exportCard('story')}
          />
          <Button
            icon={Share2}
            label={t('cards.share')}
            isLoading={pendingDestination === 'shareSheet'}
            onPress={() => exportCard('shareSheet')}
          />
        </Columns>
      }
    >
      <CardPreview>
        <ShareCard ref={cardRef} content={content} design={design} />
      </CardPreview>
      <DesignControls editor={editor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', overflow: 'hidden', borderRadius: 12 },
  schemes: { flex: 1 },
});
