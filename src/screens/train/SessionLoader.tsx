import { SearchX } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../archery/session';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';

interface Props {
  sessionId: string;
  children(session: Session): ReactElement;
}

/** Renders a screen for one of the user's sessions, or its loading or missing state. */
export function SessionLoader({ sessionId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useSession(sessionId);
  if (session) {
    return children(session);
  }
  return (
    <Screen title={t('train.session.title')}>
      {session === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('train.session.missingTitle')}
          message={t('train.session.missingMessage')}
        />
      )}
    </Screen>
  );
}
