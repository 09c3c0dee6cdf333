import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { ChevronLeft, ChevronRight } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getMonth,
  getMonthRange,
  shiftMonth,
} from '../../../archery/club/calendar';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useScreenSize } from '../../../components/useScreenSize';
import { useFormat } from '../../../hooks/useFormat';
import { toCalendarDate } from '../../../i18n/formatters';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_PADDING,
} from '../../../theme';
import { LONG_DAY_FORMAT } from './OccurrenceRow';

const MAX_DOT_COUNT = 3;

interface Props {
  selectedDate: string;
  /** One entry for each event, so a date can repeat. */
  eventDates: string[];
  onSelect(date: string): void;
}

/** Whole weeks from Monday, so the first and last can include dates of other months. */
function listWeeks(month: string): string[][] {
  const { from, to } = getMonthRange(month);
  return eachWeekOfInterval(
    { start: parseISO(from), end: parseISO(to) },
    { weekStartsOn: 1 },
  ).map(monday =>
    Array.from({ length: 7 }, (_, dayIndex) =>
      toCalendarDate(addDays(monday, dayIndex)),
    ),
  );
}

function DayCell({
  date,
  selectedDate,
  eventDates,
  onSelect,
}: Props & { date: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const isSelected = date === selectedDate;
  const eventCount = eventDates.filter(eventDate => eventDate === date).length;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('club.calendar.dayLabel', {
        date: formatDate(date, LONG_DAY_FORMAT),
        count: eventCount,
      })}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === toCalendarDate(new Date()) && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText
        variant="label"
        tone={isSelected ? 'onAction' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(-2))}
      </AppText>
      <View style={styles.dots}>
        {Array.from(
          { length: Math.min(eventCount, MAX_DOT_COUNT) },
          (_, dotIndex) => (
            <View
              key={dotIndex}
              style={[styles.dot, isSelected && styles.selectedDot]}
            />
          ),
        )}
      </View>
    </Touchable>
  );
}

export function MonthGrid(props: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMonth } = useFormat();
  const month = getMonth(props.selectedDate);
  const { isNarrow } = useScreenSize();
  const weeks = listWeeks(month);

  function showMonth(monthOffset: number): void {
    props.onSelect(getMonthRange(shiftMonth(month, monthOffset)).from);
  }

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('club.calendar.previousMonth')}
          onPress={() => showMonth(-1)}
        />
        <AppText role="heading" variant="heading" style={styles.heading}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('club.calendar.nextMonth')}
          onPress={() => showMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="caption"
            tone="muted"
            style={styles.heading}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)}>
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(date =>
              getMonth(date) === month ? (
                <DayCell key={date} date={date} {...props} />
              ) : (
                <View key={date} style={styles.day} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { gap: 2, paddingHorizontal: 2, paddingTop: 4, paddingBottom: 6 },
    // Seven full-size touch targets need the whole width of the screen.
    narrowCard: { marginHorizontal: -SCREEN_PADDING, borderRadius: 0 },
    heading: { flex: 1, textAlign: 'center' },
    week: { flexDirection: 'row' },
    day: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingTop: 4,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.surface,
    },
    today: { borderColor: colors.link },
    selectedDay: { backgroundColor: colors.action, borderColor: colors.action },
    dots: { height: 5, flexDirection: 'row', gap: 3 },
    dot: { width: 5, borderRadius: 3, backgroundColor: colors.link },
    selectedDot: { backgroundColor: colors.onAction },
  }),
);
