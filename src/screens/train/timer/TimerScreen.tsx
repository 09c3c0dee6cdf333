import { Vibrate, Volume2 } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Screen } from '../../../components/Screen';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTimer } from '../../../hooks/train/useTimer';
import { useTimerReading } from '../../../hooks/train/useTimerReading';
import { joinDetails } from '../../../i18n/archeryLabels';
import { getTimerTitle } from '../../../i18n/timerLabels';
import { RunControls, SetupControls } from './TimerControls';
import { TimerDisplay } from './TimerDisplay';
import { TimerOptionsSheet } from './TimerOptionsSheet';

export function TimerScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useTimer();
  const reading = useTimerReading();
  const [size, handleLayout] = useLayoutSize();
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isLandscape = size !== null && size.width > size.height;
  useKeepAwake();

  return (
    <Screen
      title={t('train.timer')}
      subtitle={joinDetails(
        getTimerTitle(t, flow.timer),
        !flow.isAudible && t('timer.vibrateOnly'),
      )}
      actions={
        <IconButton
          icon={flow.isAudible ? Volume2 : Vibrate}
          label={t(
            flow.isAudible ? 'timer.vibrateOnly' : 'timer.turnWhistleOn',
          )}
          onPress={() => flow.setAudible(!flow.isAudible)}
        />
      }
      isScrollable={false}
    >
      <View
        onLayout={handleLayout}
        style={[styles.layout, isLandscape && styles.landscape]}
      >
        <TimerDisplay reading={reading} />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.controls, isLandscape && styles.sideControls]}
          contentContainerStyle={styles.controlsContent}
        >
          {flow.isNotificationDenied && (
            <PermissionBanner name="notifications" />
          )}
          {flow.hasNotifierError && (
            <Banner tone="error" message={t('timer.notifierError')} />
          )}
          {reading.phase ? (
            <RunControls flow={flow} reading={reading} />
          ) : (
            <SetupControls
              flow={flow}
              reading={reading}
              onOpenOptions={() => setIsOptionsOpen(true)}
            />
          )}
        </ScrollView>
      </View>
      {isOptionsOpen && (
        <TimerOptionsSheet
          settings={flow.timer.settings}
          onSave={settings => {
            flow.changeSettings(settings);
            setIsOptionsOpen(false);
          }}
          onClose={() => setIsOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 10, paddingBottom: 12 },
  landscape: { flexDirection: 'row' },
  controls: { flexGrow: 0 },
  sideControls: { width: 250 },
  controlsContent: { flexGrow: 1, justifyContent: 'flex-end', gap: 10 },
});
