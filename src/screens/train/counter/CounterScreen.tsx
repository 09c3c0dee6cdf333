import { Undo2 } from '../../../icons';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { useScreenSize } from '../../../components/useScreenSize';
import { useCounter } from '../../../hooks/train/useCounter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, RADII } from '../../../theme';
import { LockScreenOption } from './LockScreenOption';
import { WeekBars } from './WeekBars';

const TAP_ARROW_COUNTS = [1, 3, 6];

export function CounterScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counter = useCounter();
  const { isShort } = useScreenSize();
  const isOnline = useIsOnline();
  // The total paints first, and the chart follows.
  const week = useDeferredValue(counter.week);

  return (
    <Screen
      title={t('counter.title')}
      subtitle={
        !isOnline && counter.hasUnsyncedTaps ? t('counter.unsynced') : undefined
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={Undo2}
            label={
              counter.undoableCount === null
                ? t('counter.undo')
                : t('counter.undoTap', { arrows: counter.undoableCount })
            }
            disabled={counter.undoableCount === null}
            onPress={counter.undoLastTap}
          />
          <Columns>
            {TAP_ARROW_COUNTS.map(count => (
              <Touchable
                key={count}
                aria-label={t('counter.add', { count })}
                onPress={() => counter.addArrows(count)}
                style={[styles.addButton, isShort && styles.shortAddButton]}
              >
                <AppText
                  variant="display"
                  tone="onAction"
                  maxFontSizeMultiplier={1.5}
                >
                  +{count}
                </AppText>
              </Touchable>
            ))}
          </Columns>
        </>
      }
    >
      <Card
        accessible
        role="status"
        aria-live="polite"
        style={styles.totalCard}
      >
        <AppText
          variant="display"
          allowFontScaling={false}
          style={[styles.total, isShort && styles.shortTotal]}
        >
          {counter.todayTotal}
        </AppText>
        <AppText variant="label" tone="muted">
          {t('counter.today')}
        </AppText>
      </Card>
      <WeekBars week={week} />
      <LockScreenOption />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    totalCard: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 0,
    },
    total: { fontSize: 96 },
    shortTotal: { fontSize: 72 },
    shortAddButton: { height: 84 },
    addButton: {
      height: 112,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      backgroundColor: colors.action,
    },
  }),
);
