import { useNavigation } from '@react-navigation/native';
import { Flag, WifiOff } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDisputes } from '../../../archery/competition/entry';
import { roundByCode } from '../../../archery/rounds';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { Screen } from '../../../components/Screen';
import type { Board, CompetitionStatus } from '../../../contract/competitions';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import { Leaderboard } from './board/Leaderboard';
import { TargetList } from './board/TargetList';
import { CompetitionFooter } from './CompetitionFooter';
import { CompetitionMenu } from './CompetitionMenu';
import { EntryList } from './entries/EntryList';
import { BracketList } from './matches/BracketList';
import { StatusBadge } from './StatusBadge';
import { withBoard, type BoardScreenProps } from './withBoard';

const VIEWS = {
  leaderboard: Leaderboard,
  results: Leaderboard,
  targets: TargetList,
  entries: EntryList,
  matches: BracketList,
};
type ViewName = keyof typeof VIEWS;

const VIEW_NAMES_BY_STATUS: Record<
  CompetitionStatus,
  [ViewName, ...ViewName[]]
> = {
  draft: ['entries'],
  live: ['leaderboard', 'targets', 'entries'],
  closed: ['results', 'matches'],
};

function DisputeBanner({ board }: { board: Board }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countDisputes(board.entries);
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Flag}
      message={t('competition.rulings.waiting', { count })}
      action={{
        label: t('sync.review'),
        onPress: () =>
          navigation.navigate('CompetitionRulings', {
            competitionId: board.id,
            viewName: 'disputes',
          }),
      }}
    />
  );
}

function Competition({ board, isStale }: BoardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [chosenViewName, chooseView] = useState<ViewName>();
  const viewNames = VIEW_NAMES_BY_STATUS[board.status];
  const viewName =
    viewNames.find(name => name === chosenViewName) ?? viewNames[0];
  const SelectedView = VIEWS[viewName];

  return (
    <Screen
      title={board.name}
      subtitle={joinDetails(
        formatDate(board.date),
        roundByCode(board.roundCode).name,
      )}
      actions={
        <>
          <StatusBadge status={board.status} />
          <CompetitionMenu board={board} />
        </>
      }
      isScrollable={false}
      footer={<CompetitionFooter board={board} />}
    >
      {isStale && (
        <Banner icon={WifiOff} message={t('competition.board.reconnecting')} />
      )}
      {board.status === 'live' && (board.isReferee || board.isOrganizer) && (
        <DisputeBanner board={board} />
      )}
      {viewNames.length > 1 && (
        <ChipGroup<ViewName>
          label={t('competition.views.label')}
          isLabelHidden
          layout="equal"
          options={viewNames}
          getOptionLabel={name => t(`competition.views.${name}`)}
          value={viewName}
          onChange={chooseView}
        />
      )}
      <SelectedView board={board} />
    </Screen>
  );
}

export const CompetitionScreen = withBoard(Competition);
