import { Ruler } from '../../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIDES, type Side } from '../../../../archery/competition/match';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Row';
import { callNearestArrow } from '../../../../contract/competitionBrackets';
import { useConfirmedMutation } from '../../../../hooks/useConfirmedMutation';
import { getCompetitorName, type MatchProps } from './MatchScore';

/** The referee's decision of a shoot-off with equal scores. */
export function CenterCall({
  bracket,
  match,
  endIndex,
}: MatchProps & { endIndex: number }): ReactElement {
  const { t } = useTranslation();
  const confirmCall = useConfirmedMutation(callNearestArrow);
  const getName = (side: Side): string =>
    getCompetitorName(t, bracket, match.competitors[side]);

  function requestCall(nearestSide: Side | null): void {
    void confirmCall(
      {
        params: {
          competitionId: bracket.competition.id,
          bracketId: bracket.id,
        },
        body: { matchNumber: match.matchNumber, endIndex, nearestSide },
      },
      {
        title: t('competition.match.callTitle'),
        message:
          nearestSide === null
            ? t('competition.match.callRepeats')
            : t('competition.match.callWins', { name: getName(nearestSide) }),
        confirmLabel: t('competition.match.confirmCall'),
        isDestructive: false,
      },
    );
  }

  return (
    <>
      <Banner
        tone="warning"
        icon={Ruler}
        message={t('competition.match.chooseNearest')}
      />
      <Columns>
        {SIDES.map(side => (
          <Button
            key={side}
            label={getName(side)}
            onPress={() => requestCall(side)}
          />
        ))}
      </Columns>
      <Button
        variant="secondary"
        label={t('competition.match.inseparable')}
        onPress={() => requestCall(null)}
      />
    </>
  );
}
