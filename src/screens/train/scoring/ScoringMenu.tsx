import { Crosshair, Flag, Move, Trash2 } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import { setSighter } from '../../../archery/sessionEditing';
import type { OpenEnd } from '../../../archery/sessionProgress';
import { ActionMenu } from '../../../components/ActionMenu';
import { useSightAdviceSheet } from '../../../hooks/analysis/useSightAdviceSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useDeleteSession } from '../../../hooks/train/useDeleteSession';
import { getSessionTitle } from '../../../i18n/archeryLabels';
import { SightAdviceSheet } from '../analysis/advice/SightAdviceSheet';

interface Props {
  session: Session;
  openEnd: OpenEnd | null;
  onFinish(): void;
}

export function ScoringMenu({
  session,
  openEnd,
  onFinish,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const requestDeletion = useDeleteSession(session.id);
  const sightAdvice = useSightAdviceSheet(session.bowType);
  const hasArrows = session.ends.some(end => end.arrows.length > 0);

  return (
    <>
      <ActionMenu
        title={getSessionTitle(t, session)}
        actions={[
          openEnd !== null && {
            icon: Move,
            label: sightAdvice.title,
            onPress: sightAdvice.openSheet,
          },
          openEnd !== null && {
            icon: Crosshair,
            label: t(
              openEnd.end.isSighter
                ? 'train.scoring.markScoring'
                : 'train.scoring.markSighters',
            ),
            onPress: () =>
              sessions.editSession(session.id, current =>
                setSighter(current, !openEnd.end.isSighter),
              ),
          },
          openEnd !== null &&
            hasArrows && {
              icon: Flag,
              label: t('train.scoring.finishEarly'),
              onPress: onFinish,
            },
          {
            icon: Trash2,
            label: t('train.session.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {sightAdvice.isOpen && (
        <SightAdviceSheet session={session} sheet={sightAdvice} />
      )}
    </>
  );
}
