import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../archery/round';
import { detectRounds } from '../../archery/roundDetection';
import type { Session } from '../../archery/session';
import {
  assignRound,
  confirmEnd,
  finishSession,
} from '../../archery/sessionEditing';
import { isCardComplete } from '../../archery/sessionProgress';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';

interface FinishFlow {
  /** Non-empty while the archer must choose among the rounds that match. */
  candidateRounds: Round[];
  requestFinish(): Promise<void>;
  /** Null keeps the session as practice. */
  finishAsRound(roundCode: string | null): void;
  closeRoundChoice(): void;
}

export function useFinishSession(
  session: Session,
  onFinished: (roundCode: string | null) => void,
): FinishFlow {
  const { t } = useTranslation();
  const { sessions } = useAccount();
  const requestConfirmation = useConfirmation();
  const [candidateRounds, setCandidateRounds] = useState<Round[]>([]);

  function finishAsRound(roundCode: string | null): void {
    sessions.editSession(session.id, current => {
      const finished = finishSession(current, new Date().toISOString());
      return roundCode === null ? finished : assignRound(finished, roundCode);
    });
    onFinished(roundCode);
  }

  async function requestFinish(): Promise<void> {
    const confirmedSession = confirmEnd(session);
    const rounds = detectRounds(confirmedSession);
    if (rounds.length > 1) {
      setCandidateRounds(rounds);
      return;
    }
    const mayFinish =
      isCardComplete(confirmedSession) ||
      (await requestConfirmation({
        title: t('train.scoring.finishEarlyTitle'),
        message: t('train.scoring.finishEarlyMessage'),
        confirmLabel: t('train.scoring.finish'),
      }));
    if (mayFinish) {
      finishAsRound(null);
    }
  }

  return {
    candidateRounds,
    requestFinish,
    finishAsRound,
    closeRoundChoice: () => setCandidateRounds([]),
  };
}
