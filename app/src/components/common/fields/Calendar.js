import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { formatDate, formatMonth, getToday } from '../../../utils/formatDates';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';

const CELL_WIDTH_PERCENT = 14.28;
const MAX_WEEK_COUNT = 6;

function listDatesOfMonth(month) {
  const dayCount = getDaysInMonth(parseISO(month));
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** A month grid of China dates, with weeks that start on Monday. */
export function Calendar({ selectedDate, onSelect }) {
  const { t } = useTranslation();
  const today = getToday();
  const [month, setMonth] = useState((selectedDate ?? today).slice(0, 7));
  const leadingCellCount = getISODay(parseISO(month)) - 1;

  function renderStepButton(icon, label, monthCount) {
    const stepMonth = () => setMonth(format(addMonths(parseISO(month), monthCount), 'yyyy-MM'));
    return <IconButton variant="plain" icon={icon} label={label} onPress={stepMonth} />;
  }

  return (
    <View style={styles.calendar}>
      <Row gap="xs">
        {renderStepButton('play-back-outline', t('common.calendar.previousYear'), -12)}
        {renderStepButton('chevron-back', t('common.calendar.previousMonth'), -1)}
        <AppText variant="subheading" align="center" aria-live="polite" style={styles.month}>
          {formatMonth(month)}
        </AppText>
        {renderStepButton('chevron-forward', t('common.calendar.nextMonth'), 1)}
        {renderStepButton('play-forward-outline', t('common.calendar.nextYear'), 12)}
      </Row>
      <View aria-hidden style={styles.grid}>
        {t('common.calendar.weekdays')
          .split(' ')
          .map((weekday) => (
            <AppText key={weekday} variant="caption" align="center" style={styles.cell}>
              {weekday}
            </AppText>
          ))}
      </View>
      <View style={[styles.grid, styles.days]}>
        <View style={{ width: `${leadingCellCount * CELL_WIDTH_PERCENT}%` }} />
        {listDatesOfMonth(month).map((date, index) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            label={formatDate(date)}
            onPress={() => onSelect(date)}
            style={[
              styles.cell,
              styles.day,
              date === today && styles.today,
              date === selectedDate && styles.selectedDay,
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={date === selectedDate ? COLORS.onFill : COLORS.text}
            >
              {index + 1}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point cells need most of a 320-point screen.
  calendar: { gap: SPACING.sm, marginHorizontal: -SPACING.md },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  days: { minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
  cell: { width: `${CELL_WIDTH_PERCENT}%` },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  today: { backgroundColor: COLORS.accentTint },
  selectedDay: { backgroundColor: COLORS.accentFill },
});
