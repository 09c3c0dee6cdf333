import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getClosingWarnings } from '../../archery/competition/entry';
import { drawTargets } from '../../contract/competitionEntries';
import {
  closeCompetition,
  deleteCompetition,
  startCompetition,
  type Board,
} from '../../contract/competitions';
import { useServices } from '../../services/services';
import { createCsvFile } from '../../transfer/csvWriter';
import { formatResultsCsv } from '../../transfer/resultsCsv';
import { useConfirmedMutation } from '../useConfirmedMutation';
import { useToast } from '../useToast';

type CompetitionActions = Record<
  | 'requestDraw'
  | 'requestStart'
  | 'requestClose'
  | 'requestDeletion'
  | 'exportResults',
  () => Promise<void>
>;

function joinParagraphs(...paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function useCompetitionActions(board: Board): CompetitionActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { showError } = useToast();
  const confirmDraw = useConfirmedMutation(drawTargets);
  const confirmStart = useConfirmedMutation(startCompetition);
  const confirmClose = useConfirmedMutation(closeCompetition);
  const confirmDeletion = useConfirmedMutation(deleteCompetition, () =>
    navigation.goBack(),
  );
  const params = { competitionId: board.id };

  return {
    requestDraw: () =>
      confirmDraw(
        { params },
        {
          title: t('competition.draw.title'),
          message: t('competition.draw.message'),
          confirmLabel: t('competition.draw.confirm'),
        },
      ),

    requestStart: () =>
      confirmStart(
        { params },
        {
          title: t('competition.start.title'),
          message: joinParagraphs(
            board.referees.length === 0 && t('competition.start.noReferee'),
            t('competition.start.message'),
          ),
          confirmLabel: t('competition.start.action'),
          isDestructive: false,
        },
      ),

    requestClose() {
      const warnings = getClosingWarnings(board.entries, board.roundCode);
      const { unfinishedCardCount, disputeCount } = warnings;
      return confirmClose(
        { params, body: warnings },
        {
          title: t('competition.close.title'),
          message: joinParagraphs(
            unfinishedCardCount > 0 &&
              t('competition.close.unfinishedCards', {
                count: unfinishedCardCount,
              }),
            disputeCount > 0 &&
              t('competition.close.openDisputes', { count: disputeCount }),
            t('competition.close.message'),
          ),
          confirmLabel: t('competition.close.confirm'),
        },
      );
    },

    requestDeletion: () =>
      confirmDeletion(
        { params },
        {
          title: t('competition.delete.title'),
          message: t('competition.delete.message'),
          confirmLabel: t('common.delete'),
        },
      ),

    exportResults: () =>
      files
        .shareFile(
          createCsvFile(
            `results-${board.date}.csv`,
            formatResultsCsv(t, board),
          ),
        )
        .catch(showError),
  };
}
