import { listAxisTicks } from '@milepost/rules/chartAxis';
import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TONES } from '../../../constants/theme';
import { formatDate } from '../../../utils/formatDates';
import { Chips } from '../../common/controls/Chips';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { BarChart } from './BarChart';

const MAX_DAY_LABEL_COUNT = 7;
const COUNT_FORMAT = { minStep: 1, formatValue: formatInteger, formatTick: formatInteger };
const METRICS = {
  revenueCents: {
    tone: 'accent',
    minStep: 1000,
    formatValue: formatCents,
    formatTick: (cents) => `¥${formatInteger(cents / 100)}`,
  },
  orderCount: { tone: 'indigo', ...COUNT_FORMAT },
  completedCount: { tone: 'green', ...COUNT_FORMAT },
};

/** Labels evenly spaced bars with their day of the month, counting back from today's. */
function getDayLabel(days, index) {
  const { date } = days[index];
  if (days.length === 1) return formatDate(date);
  const labelInterval = Math.ceil(days.length / MAX_DAY_LABEL_COUNT);
  const isLabelled = (days.length - 1 - index) % labelInterval === 0;
  return isLabelled ? String(Number(date.slice(-2))) : null;
}

export function DailyChartCard({ days }) {
  const { t } = useTranslation();
  const [metricName, setMetricName] = useState('revenueCents');
  const { tone, minStep, formatValue, formatTick } = METRICS[metricName];

  const bars = days.map((day, index) => ({
    id: day.date,
    value: day[metricName],
    label: getDayLabel(days, index),
  }));
  const tickValues = listAxisTicks(Math.max(...bars.map((bar) => bar.value)), minStep);
  const description = t('dashboard.chartDescription', {
    metric: t(`dashboard.metrics.${metricName}`),
    values: days
      .map((day) => `${formatDate(day.date)}, ${formatValue(day[metricName])}`)
      .join('; '),
  });

  return (
    <Card>
      <Row isSpread canWrap>
        <AppText role="heading" variant="subheading">
          {t('dashboard.byDay')}
        </AppText>
        {days.length > 1 && (
          <AppText variant="caption">{`${formatDate(days[0].date)} – ${formatDate(days.at(-1).date)}`}</AppText>
        )}
      </Row>
      <Chips
        options={Object.keys(METRICS).map((value) => ({
          value,
          label: t(`dashboard.metrics.${value}`),
        }))}
        value={metricName}
        onChange={setMetricName}
      />
      <BarChart
        bars={bars}
        ticks={tickValues.map((value) => ({ value, label: formatTick(value) }))}
        color={TONES[tone].foreground}
        description={description}
      />
    </Card>
  );
}
