import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Screen } from '../../../../components/Screen';
import { withBoard, type BoardScreenProps } from '../withBoard';
import { DisputeQueue } from './DisputeQueue';
import { RulingLog } from './RulingLog';

const VIEW_NAMES = ['disputes', 'log'] as const;
type ViewName = (typeof VIEW_NAMES)[number];

function Rulings({
  board,
  params,
}: BoardScreenProps<{ viewName: ViewName }>): ReactElement {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState(params.viewName);
  return (
    <Screen
      title={t('competition.rulings.title')}
      subtitle={board.name}
      isScrollable={false}
    >
      <ChipGroup<ViewName>
        label={t('competition.views.label')}
        isLabelHidden
        layout="equal"
        options={VIEW_NAMES}
        getOptionLabel={name => t(`competition.views.${name}`)}
        value={viewName}
        onChange={setViewName}
      />
      {viewName === 'disputes' ? (
        <DisputeQueue competition={board} />
      ) : (
        <RulingLog competitionId={board.id} />
      )}
    </Screen>
  );
}

export const RulingsScreen = withBoard(Rulings);
