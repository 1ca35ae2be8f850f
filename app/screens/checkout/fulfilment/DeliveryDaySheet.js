import { formatWeekdayDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { View } from 'react-native';
import { RadioRow } from '../../../components/RadioRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { createStyles } from '../../../theme/theme.js';

const TITLE = 'Delivery day';
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];

/** Returns `[month, weeks]` pairs. A week has an item for each of WEEKDAY_LABELS: one of `dates`, or null. */
function buildCalendar(dates) {
  const weeksByMonth = new Map();
  for (const date of dates) {
    const day = toUkTime(date);
    const month = day.toFormat('MMMM yyyy');
    const weeks = weeksByMonth.get(month) ?? new Map();
    const week = weeks.get(day.weekNumber) ?? WEEKDAY_LABELS.map(() => null);
    week[day.weekday - 1] = date;
    weeksByMonth.set(month, weeks.set(day.weekNumber, week));
  }
  return [...weeksByMonth].map(([month, weeks]) => [month, [...weeks.values()]]);
}

function DayCell({ date, isSelected, onSelect }) {
  const styles = useStyles();
  if (!date) return <View style={styles.cell} />;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatWeekdayDate(date)}
      onPress={() => onSelect(date)}
      style={[styles.cell, styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'primary'}>
        {toUkTime(date).day}
      </Text>
    </Touchable>
  );
}

function Calendar({ dates, selectedDate, onSelect }) {
  const styles = useStyles();
  return buildCalendar(dates).map(([month, weeks]) => (
    <Stack key={month} gap="sm">
      <Text variant="subheading">{month}</Text>
      <Row aria-hidden gap="sm">
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="caption" color="secondary" isCentered style={styles.cell}>
            {label}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week.join()} gap="sm">
          {week.map((date, index) => (
            <DayCell key={index} date={date} isSelected={date === selectedDate} onSelect={onSelect} />
          ))}
        </Row>
      ))}
    </Stack>
  ));
}

/** Passes one of the ISO `dates` to `onSelect`, or null for the earliest possible day. */
export function DeliveryDaySheet({ isOpen, dates, selectedDate, onSelect, onClose }) {
  const selectDate = (date) => {
    onSelect(date);
    onClose();
  };
  return (
    <Sheet isOpen={isOpen} title={TITLE} onClose={onClose}>
      <Stack role="radiogroup" aria-label={TITLE} gap="lg">
        <RadioRow
          label="As soon as possible"
          description={`Expected ${formatWeekdayDate(dates[0])}`}
          isSelected={!selectedDate}
          onPress={() => selectDate(null)}
        />
        <Calendar dates={dates} selectedDate={selectedDate} onSelect={selectDate} />
      </Stack>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cell: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primaryFill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
