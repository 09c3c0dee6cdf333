import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  endShootingEarly,
  pauseTimer,
  resetTimer,
  resumeTimer,
  stopForEmergency,
  type TimerReading,
} from '../../../archery/timer';
import { PRESET_SHOOT_SECS } from '../../../archery/timerPlan';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Columns } from '../../../components/Row';
import type { TimerFlow } from '../../../hooks/train/useTimer';

interface Props {
  flow: TimerFlow;
  reading: TimerReading;
}

export function SetupControls({
  flow,
  reading,
  onOpenOptions,
}: Props & { onOpenOptions(): void }): ReactElement {
  const { t } = useTranslation();
  const isFinished = reading.status === 'finished';
  return (
    <>
      <ChipGroup<number>
        label={t('timer.shootingTime')}
        isLabelHidden
        layout="equal"
        options={PRESET_SHOOT_SECS}
        value={flow.timer.settings.shootSec}
        getOptionLabel={value => t('timer.seconds', { value })}
        onChange={shootSec => flow.changeSettings({ shootSec })}
      />
      <Button
        label={t(isFinished ? 'timer.startNextEnd' : 'timer.start')}
        onPress={flow.startEnd}
      />
      <Columns>
        <Button
          variant="secondary"
          label={t('timer.options')}
          onPress={onOpenOptions}
        />
        <Button
          variant="secondary"
          label={t('timer.reset')}
          disabled={!isFinished && flow.timer.endNumber === 1}
          onPress={() => flow.runCommand(resetTimer)}
        />
      </Columns>
    </>
  );
}

export function RunControls({
  flow: { runCommand },
  reading,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isRunning = reading.status === 'running';
  return (
    <>
      <Columns>
        <Button
          variant="secondary"
          label={t('timer.endEarly')}
          disabled={!isRunning || reading.phase?.kind === 'walkUp'}
          onPress={() => runCommand(endShootingEarly)}
        />
        <Button
          variant="danger"
          label={t('timer.emergencyStop')}
          onPress={() => runCommand(stopForEmergency)}
        />
      </Columns>
      <Button
        label={t(isRunning ? 'timer.pause' : 'timer.resume')}
        onPress={() => runCommand(isRunning ? pauseTimer : resumeTimer)}
      />
      <Button
        variant="secondary"
        label={t('timer.reset')}
        onPress={() => runCommand(resetTimer)}
      />
    </>
  );
}
