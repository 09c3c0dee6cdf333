import { useNavigation } from '@react-navigation/native';
import { PencilLine } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../../../archery/sessionSummary';
import { BowTypeField } from '../../../components/BowTypeField';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateField } from '../../../components/DateField';
import { LoadingState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RoundField } from '../../../components/scoring/RoundField';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFreeSessionsLeft } from '../../../hooks/pro/useFreeSessionsLeft';
import { useNewSession } from '../../../hooks/train/useNewSession';
import { useRecentSessions } from '../../../hooks/train/useRecentSessions';
import { BowSetupField } from '../analysis/equipment/BowSetupField';
import { GuestsField } from '../guests/GuestsField';
import { PracticeStages } from './PracticeStages';
import { RoundStages } from './RoundStages';

const SESSION_KINDS = ['round', 'practice'] as const;

function NewSessionForm({
  recentSessions,
}: {
  recentSessions: SessionSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionsLeft = useFreeSessionsLeft();
  const { form, setupChoice, startSession } = useNewSession(recentSessions);
  const values = form.watch();

  return (
    <Screen
      title={t('train.newSession')}
      footer={
        <Button
          label={t('train.setup.start')}
          disabled={
            sessionsLeft === undefined || form.formState.isSubmitSuccessful
          }
          onPress={
            sessionsLeft === 0
              ? () => navigation.navigate('Paywall')
              : startSession
          }
        />
      }
    >
      <ChipGroup
        label={t('train.setup.kind')}
        isLabelHidden
        layout="equal"
        options={SESSION_KINDS}
        getOptionLabel={kind => t(`train.setup.${kind}`)}
        value={values.kind}
        onChange={kind => form.setValue('kind', kind)}
      />
      {values.kind === 'round' ? (
        <>
          <RoundField
            value={values.roundCode}
            onChange={roundCode => form.setValue('roundCode', roundCode)}
          />
          <RoundStages roundCode={values.roundCode} />
        </>
      ) : (
        <PracticeStages form={form} />
      )}
      <BowTypeField
        value={values.bowType}
        onChange={bowType => form.setValue('bowType', bowType)}
      />
      <BowSetupField choice={setupChoice} />
      <DateField
        label={t('train.setup.date')}
        mode="date"
        maximumDate={new Date()}
        value={values.date}
        onChange={date => form.setValue('date', date)}
      />
      <SwitchRow
        title={t('train.setup.startWithSighters')}
        subtitle={t('train.setup.sightersHint')}
        value={values.startsWithSighters}
        onChange={isEnabled => form.setValue('startsWithSighters', isEnabled)}
      />
      <GuestsField
        roundCode={values.kind === 'round' ? values.roundCode : null}
        value={values.guests}
        onChange={guests => form.setValue('guests', guests)}
      />
      <ListRow
        icon={PencilLine}
        title={t('transfer.paper.title')}
        subtitle={t('transfer.paper.hint')}
        onPress={() => navigation.navigate('PaperScore')}
      />
    </Screen>
  );
}

export function NewSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const recentSessions = useRecentSessions();
  return recentSessions ? (
    <NewSessionForm recentSessions={recentSessions} />
  ) : (
    <Screen title={t('train.newSession')}>
      <LoadingState />
    </Screen>
  );
}
