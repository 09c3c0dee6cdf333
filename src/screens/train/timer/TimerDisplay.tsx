import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimerReading } from '../../../archery/timer';
import { AppText } from '../../../components/AppText';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import { joinDetails } from '../../../i18n/archeryLabels';
import { RADII } from '../../../theme';
import { getTimerAppearance } from './timerAppearance';

/** A bold digit's width in the system fonts, with a margin, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;
const CAPTION_HEIGHT = 48;

function getDigitSize(
  size: Size,
  digitCount: number,
  captionCount: number,
): number {
  return Math.min(
    size.width / (Math.max(digitCount, 2) * DIGIT_WIDTH_RATIO),
    Math.max(size.height - captionCount * CAPTION_HEIGHT, CAPTION_HEIGHT),
  );
}

export function TimerDisplay({
  reading,
}: {
  reading: TimerReading;
}): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const { paint, status, seconds, description } = getTimerAppearance(
    t,
    reading,
  );
  const detail = reading.phase?.detail ?? false;
  const color = paint.text;
  const digitSize =
    size && getDigitSize(size, String(seconds).length, detail ? 2 : 1);

  return (
    <View
      accessible
      role="timer"
      aria-label={joinDetails(detail, description)}
      onLayout={handleLayout}
      style={[styles.panel, { backgroundColor: paint.fill }]}
    >
      {detail && (
        <AppText allowFontScaling={false} style={[styles.detail, { color }]}>
          {detail}
        </AppText>
      )}
      {digitSize !== null && (
        <AppText
          variant="display"
          allowFontScaling={false}
          style={{ color, fontSize: digitSize, lineHeight: digitSize }}
        >
          {seconds}
        </AppText>
      )}
      <AppText
        variant="title"
        maxFontSizeMultiplier={1.3}
        style={[styles.status, { color }]}
      >
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  detail: { fontSize: 44, lineHeight: CAPTION_HEIGHT, fontWeight: '700' },
  status: { paddingHorizontal: 8, textAlign: 'center' },
});
