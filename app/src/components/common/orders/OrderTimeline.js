import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../../constants/theme';
import { Notice } from '../feedback/Notice';
import { Card } from '../layout/Card';
import { TimelineStep } from './TimelineStep';

const CANCELLATION_TONES = { Cancelled: 'gray', Rejected: 'red' };

function listSteps(t, order) {
  const placedStep = { label: t('orders.timeline.placed'), reachedAt: order.createdAt };
  if (order.cancelledAt) {
    const cancellationStep = {
      label: t(`common.orderStatuses.${order.status}`),
      reachedAt: order.cancelledAt,
      icon: 'close-circle',
      color: TONES[CANCELLATION_TONES[order.status]].foreground,
    };
    return [placedStep, cancellationStep];
  }
  return [
    placedStep,
    { label: t('common.orderStatuses.Accepted'), reachedAt: order.acceptedAt },
    { label: t('common.orderStatuses.Completed'), reachedAt: order.completedAt },
  ];
}

export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const steps = listSteps(t, order);
  return (
    <Card>
      <View role="list" style={styles.steps}>
        {steps.map((step, index) => (
          <TimelineStep
            key={step.label}
            step={step}
            nextStep={steps[index + 1]}
            isFirst={index === 0}
          />
        ))}
      </View>
      {order.reason ? (
        <Notice
          tone={CANCELLATION_TONES[order.status]}
          title={t(`orders.timeline.reasons.${order.status}`)}
          message={order.reason}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ steps: { flexDirection: 'row' } });
