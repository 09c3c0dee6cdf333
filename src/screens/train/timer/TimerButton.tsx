import { useNavigation } from '@react-navigation/native';
import { Timer } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useTimerReading } from '../../../hooks/train/useTimerReading';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme';
import { getTimerAppearance } from './timerAppearance';

/** A header action that opens the timer, and shows its seconds during an end. */
export function TimerButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = useTimerReading();

  function openTimer(): void {
    navigation.navigate('Timer');
  }

  if (!reading.phase) {
    return (
      <IconButton icon={Timer} label={t('train.timer')} onPress={openTimer} />
    );
  }
  const { paint, seconds, description } = getTimerAppearance(t, reading);
  return (
    <Touchable
      aria-label={t('timer.openWithReading', { reading: description })}
      onPress={openTimer}
      style={[styles.button, { backgroundColor: paint.fill }]}
    >
      <AppText
        variant="figure"
        maxFontSizeMultiplier={1.3}
        style={{ color: paint.text }}
      >
        {seconds}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 56,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.control,
  },
});
