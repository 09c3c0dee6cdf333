import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Language } from '../../contract/users';
import type { SessionRepository } from '../../sync/sessionRepository';
import type { ColorScheme } from '../../theme';
import { useMediaPicking, type MediaPermission } from '../useMediaPicking';
import { useAccount, useUser } from '../useAccount';
import { usePreference } from '../useAppStores';
import { useFormat } from '../useFormat';
import { useSessionQuery } from '../useSessionQuery';
import { describeCardSubject, type CardContent } from './cardContent';
import { readCardSubject, type ShareCardParams } from './cardSubject';

const CARD_KINDS = [
  'score',
  'target',
  'scoresheet',
  'badge',
  'minimal',
] as const;
const MAX_PHOTO_SIDE_PX = 2000;

export interface CardDesign {
  kind: (typeof CARD_KINDS)[number];
  scheme: ColorScheme;
  language: Language;
  photoUri: string | null;
}

export interface CardEditor {
  /** Undefined while loading; null if there is nothing to show. */
  content: CardContent | null | undefined;
  design: CardDesign;
  availableKinds: CardDesign['kind'][];
  availableLanguages: Language[];
  deniedPermission: MediaPermission | null;
  updateDesign(changes: Partial<CardDesign>): void;
  selectLanguage(language: Language): Promise<void>;
  pickPhoto(): Promise<void>;
}

function supportsKind(content: CardContent, kind: CardDesign['kind']): boolean {
  if (kind === 'target') {
    return content.group !== null;
  }
  return (
    kind !== 'scoresheet' ||
    content.ends.length > 0 ||
    content.bestScores.length > 0
  );
}

export function useCardEditor(params: ShareCardParams): CardEditor {
  const { i18n } = useTranslation();
  const { user } = useUser();
  const [ownLanguage] = usePreference('language');
  const { deniedPermission, pickMedia } = useMediaPicking(MAX_PHOTO_SIDE_PX);
  const [design, setDesign] = useState<CardDesign>({
    kind: 'score',
    scheme: 'dark',
    language: ownLanguage,
    photoUri: null,
  });
  const formatters = useFormat(design.language);
  const counterTotalsByDate = useStore(
    useAccount().counter,
    state => state.totalsByDate,
  );
  const subject = useSessionQuery(
    useCallback(
      (sessions: SessionRepository) =>
        readCardSubject(sessions, counterTotalsByDate, params),
      [counterTotalsByDate, params],
    ),
  );
  const content =
    subject &&
    describeCardSubject(subject, {
      ...formatters,
      t: i18n.getFixedT(design.language),
      userName: user.displayName,
    });

  function updateDesign(changes: Partial<CardDesign>): void {
    setDesign(previous => ({ ...previous, ...changes }));
  }

  return {
    content,
    design,
    availableKinds: CARD_KINDS.filter(
      kind => content && supportsKind(content, kind),
    ),
    availableLanguages: [...new Set<Language>([ownLanguage, 'en'])],
    deniedPermission,
    updateDesign,
    async selectLanguage(language) {
      await i18n.loadLanguages(language);
      updateDesign({ language });
    },
    async pickPhoto() {
      const photo = await pickMedia('photo', 'library');
      updateDesign({ photoUri: photo?.uri ?? null });
    },
  };
}
