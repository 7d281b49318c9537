import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatTimestamp } from '../../../utils/formatDates';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';

/** Returns the colour of the line that leads to `step`, which is absent at either end. */
function getLineColor(step) {
  if (!step) return COLORS.transparent;
  return step.reachedAt ? COLORS.accent : COLORS.line;
}

/** A step is `{ label, reachedAt, icon?, color? }`, with a null `reachedAt` until it happens. */
export function TimelineStep({ step, nextStep, isFirst }) {
  const { t } = useTranslation();
  const { label, reachedAt, icon = 'checkmark-circle', color = COLORS.accent } = step;
  const time = reachedAt && formatTimestamp(reachedAt);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${time ?? t('orders.timeline.notYet')}`}
      style={styles.step}
    >
      <Row gap="xs" style={styles.track}>
        <View style={[styles.line, { backgroundColor: getLineColor(isFirst ? null : step) }]} />
        <Icon
          name={time ? icon : 'ellipse-outline'}
          size={24}
          color={time ? color : COLORS.textSecondary}
        />
        <View style={[styles.line, { backgroundColor: getLineColor(nextStep) }]} />
      </Row>
      <AppText
        variant="captionStrong"
        align="center"
        color={time ? COLORS.text : COLORS.textSecondary}
      >
        {label}
      </AppText>
      {time ? (
        <AppText variant="caption" align="center">
          {time}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  track: { marginBottom: SPACING.xs },
  line: { flex: 1, height: 2 },
});
