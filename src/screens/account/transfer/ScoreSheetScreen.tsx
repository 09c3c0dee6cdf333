import type { StaticScreenProps } from '@react-navigation/native';
import { Printer } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../../archery/session';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useScoreSheet } from '../../../hooks/transfer/useScoreSheet';
import { getSessionTitle } from '../../../i18n/archeryLabels';
import { SessionLoader } from '../../train/SessionLoader';
import { PagePreview } from './PagePreview';

const FIELD_ROWS = [
  ['archerName', 'category'],
  ['club', 'venue'],
] as const;
const MAX_FIELD_LENGTH = 60;

function ScoreSheetForm({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { details, page, isSharing, changeDetails, shareSheet } =
    useScoreSheet(session);
  return (
    <Screen
      title={t('transfer.sheet.title')}
      subtitle={getSessionTitle(t, session)}
      footer={
        <Button
          icon={Printer}
          label={t('transfer.sheet.share')}
          isLoading={isSharing}
          onPress={shareSheet}
        />
      }
    >
      {FIELD_ROWS.map(names => (
        <Columns key={names[0]}>
          {names.map(name => (
            <TextField
              key={name}
              label={t(`transfer.sheet.${name}`)}
              placeholder={t('transfer.optional')}
              maxLength={MAX_FIELD_LENGTH}
              autoCapitalize="words"
              value={details[name]}
              onChangeText={text => changeDetails({ [name]: text })}
            />
          ))}
        </Columns>
      ))}
      <PagePreview page={page} />
    </Screen>
  );
}

export function ScoreSheetScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {session => <ScoreSheetForm session={session} />}
    </SessionLoader>
  );
}
