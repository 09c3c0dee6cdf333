import { useNavigation } from '@react-navigation/native';
import {
  Flag,
  Lock,
  Pencil,
  Share2,
  ShieldCheck,
  Shuffle,
  Trash2,
} from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import type { Board } from '../../../contract/competitions';
import { useCompetitionActions } from '../../../hooks/competition/useCompetitionActions';
import { useEntryActions } from './CompetitionFooter';

export function CompetitionMenu({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useCompetitionActions(board);
  const entryActions = useEntryActions(board.id);
  const { status, isOrganizer } = board;
  const params = { competitionId: board.id };

  return (
    <ActionMenu
      title={board.name}
      actions={[
        status !== 'draft' && {
          icon: Flag,
          label: t('competition.rulings.title'),
          onPress: () =>
            navigation.navigate('CompetitionRulings', {
              ...params,
              viewName: status === 'live' ? 'disputes' : 'log',
            }),
        },
        {
          icon: ShieldCheck,
          label: t('competition.referees.title'),
          onPress: () => navigation.navigate('CompetitionReferees', params),
        },
        ...(isOrganizer && status === 'live' ? entryActions : []),
        status === 'closed' && {
          icon: Share2,
          label: t('competition.csv.export'),
          onPress: actions.exportResults,
        },
        isOrganizer &&
          status === 'draft' && {
            icon: Shuffle,
            label: t('competition.draw.action'),
            onPress: actions.requestDraw,
          },
        isOrganizer &&
          status !== 'closed' && {
            icon: Pencil,
            label: t('competition.form.editTitle'),
            onPress: () => navigation.navigate('EditCompetition', params),
          },
        isOrganizer &&
          status === 'live' && {
            icon: Lock,
            label: t('competition.close.action'),
            isDestructive: true,
            onPress: actions.requestClose,
          },
        isOrganizer &&
          status === 'draft' && {
            icon: Trash2,
            label: t('competition.delete.action'),
            isDestructive: true,
            onPress: actions.requestDeletion,
          },
      ]}
    />
  );
}
