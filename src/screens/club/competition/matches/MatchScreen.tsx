import type { StaticScreenProps } from '@react-navigation/native';
import { Keyboard, KeyboardOff, Ruler } from '../../../../icons';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resolveBracket } from '../../../../archery/competition/bracket';
import { getOpenEnd } from '../../../../archery/sessionProgress';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { IconButton } from '../../../../components/IconButton';
import { StaleDataBanner } from '../../../../components/QueryView';
import { Keypad } from '../../../../components/scoring/Keypad';
import { OpenEndRow } from '../../../../components/scoring/OpenEndRow';
import { Screen } from '../../../../components/Screen';
import {
  resolveMatchArrow,
  type BracketDetail,
} from '../../../../contract/competitionBrackets';
import type { RulingRequest } from '../../../../contract/competitionCards';
import type { ArrowUnderReview } from '../../../../hooks/competition/refereeing';
import { useBracket } from '../../../../hooks/competition/useBracket';
import {
  useMatchRole,
  useMatchScoring,
  type MatchTurn,
} from '../../../../hooks/competition/useMatchScoring';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { joinDetails } from '../../../../i18n/archeryLabels';
import {
  getCategoryLabel,
  getMatchEndLabel,
  getMatchTitle,
} from '../../../../i18n/competitionLabels';
import { EntryActions } from '../../../train/scoring/EntryActions';
import { RulingSheet } from '../referee/RulingSheet';
import { RejectionBanner } from '../RejectionBanner';
import { MissingScreen, ScreenLoader } from '../ScreenLoader';
import { CenterCall } from './CenterCall';
import { MatchEnds } from './MatchEnds';
import { getArcherName, MatchScore, type MatchProps } from './MatchScore';

function MatchInput({
  bracket,
  turn,
}: {
  bracket: BracketDetail;
  turn: MatchTurn;
}): ReactElement | null {
  const { t } = useTranslation();
  const { session, entry } = useMatchScoring(bracket, turn);
  const openEnd = getOpenEnd(session);
  return (
    openEnd && (
      <>
        <AppText variant="label" numberOfLines={1}>
          {joinDetails(
            getMatchEndLabel(t, turn.endIndex),
            getArcherName(t, bracket, turn.entryId),
          )}
        </AppText>
        <OpenEndRow
          end={openEnd.end}
          stage={openEnd.stage}
          selectedIndex={entry.selectedIndex}
          onSelect={entry.selectArrow}
        />
        <Keypad face={openEnd.face} onEnter={entry.enterArrow} />
        <EntryActions session={session} openEnd={openEnd} entry={entry} />
      </>
    )
  );
}

function Match({
  bracket,
  match,
  banner,
}: MatchProps & { banner: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { canRule, turn } = useMatchRole(bracket, match);
  const [reviewedArrow, setReviewedArrow] = useState<ArrowUnderReview | null>(
    null,
  );
  // On a small phone the keypad leaves no room for the ends.
  const [isKeypadShown, setIsKeypadShown] = useState(true);
  const ruling = useApiMutation(resolveMatchArrow);
  const { matchNumber, result } = match;
  const params = {
    competitionId: bracket.competition.id,
    bracketId: bracket.id,
  };
  const closeReview = (): void => setReviewedArrow(null);

  function submitRuling(entryId: string, request: RulingRequest): void {
    ruling.mutate(
      { params, body: { ...request, matchNumber, entryId } },
      { onSuccess: closeReview },
    );
  }

  return (
    <Screen
      title={getMatchTitle(t, matchNumber)}
      subtitle={getCategoryLabel(t, bracket)}
      actions={
        turn && (
          <IconButton
            icon={isKeypadShown ? KeyboardOff : Keyboard}
            label={t(
              isKeypadShown
                ? 'competition.match.hideKeypad'
                : 'competition.match.showKeypad',
            )}
            onPress={() => setIsKeypadShown(!isKeypadShown)}
          />
        )
      }
      isScrollable={false}
    >
      <View style={styles.content}>
        {banner}
        <RejectionBanner competitionId={params.competitionId} />
        <MatchScore bracket={bracket} match={match} />
        <MatchEnds
          bracket={bracket}
          match={match}
          onReview={canRule ? setReviewedArrow : undefined}
        />
        {turn && isKeypadShown && (
          <MatchInput
            key={`${turn.entryId}_${turn.endIndex}`}
            bracket={bracket}
            turn={turn}
          />
        )}
        {result?.state === 'measuring' &&
          (canRule ? (
            <CenterCall
              bracket={bracket}
              match={match}
              endIndex={result.endIndex}
            />
          ) : (
            <Banner
              icon={Ruler}
              message={t('competition.match.awaitingCall')}
            />
          ))}
      </View>
      {reviewedArrow && (
        <RulingSheet
          arrow={reviewedArrow}
          isSaving={ruling.isPending}
          onSubmit={request => submitRuling(reviewedArrow.entryId, request)}
          onClose={closeReview}
        />
      )}
    </Screen>
  );
}

export function MatchScreen({
  route: { params },
}: StaticScreenProps<{
  competitionId: string;
  bracketId: string;
  matchNumber: number;
}>): ReactElement {
  const query = useBracket(params.competitionId, params.bracketId);
  useKeepAwake();
  return (
    <ScreenLoader query={query}>
      {bracket => {
        const match = resolveBracket(bracket).find(
          ({ matchNumber }) => matchNumber === params.matchNumber,
        );
        return match ? (
          <Match
            bracket={bracket}
            match={match}
            banner={<StaleDataBanner query={query} />}
          />
        ) : (
          <MissingScreen />
        );
      }}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 10, paddingBottom: 12 },
});
