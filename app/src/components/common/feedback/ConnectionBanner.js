import { getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useManualRefetch } from '../../../hooks/common/useManualRefetch';
import { formatDate, getToday } from '../../../utils/formatDates';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { getUsableData } from './QueryBoundary';

function describeSavedData(t, savedAt) {
  const savedDate = getChinaDate(savedAt);
  if (savedDate === getToday()) return t('common.offline.savedAt', { time: getChinaTime(savedAt) });
  return t('common.offline.savedOn', { date: formatDate(savedDate) });
}

/** Shows while the app is offline, or while `query` displays old data after a failed refetch. */
export function ConnectionBanner({ query, isAtBottomEdge }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { isRefetching, refetchQuery } = useManualRefetch(query);

  const hasSavedData = query && getUsableData(query) !== undefined && !query.isPlaceholderData;
  if (isOnline && !(hasSavedData && query.isError && query.error.code !== 'OFFLINE')) return null;

  return (
    <Row
      gap="sm"
      style={[styles.banner, isAtBottomEdge && { marginBottom: insets.bottom + SPACING.sm }]}
    >
      <Icon name={isOnline ? 'alert-circle' : 'cloud-offline'} size={16} color={COLORS.onFill} />
      <Row accessible role="alert" canWrap gap="sm" style={styles.message}>
        <AppText variant="captionStrong" color={COLORS.onFill}>
          {isOnline ? t('common.errors.refreshTitle') : t('common.offline.title')}
        </AppText>
        <AppText variant="caption" color={COLORS.onFillSecondary}>
          {hasSavedData
            ? describeSavedData(t, query.dataUpdatedAt)
            : t('common.offline.cannotReach')}
        </AppText>
      </Row>
      <Touchable
        label={t('common.actions.retry')}
        disabled={isRefetching}
        onPress={refetchQuery}
        style={styles.retry}
      >
        {isRefetching ? (
          <ActivityIndicator aria-hidden color={COLORS.onFillAccent} />
        ) : (
          <AppText variant="captionStrong" color={COLORS.onFillAccent}>
            {t('common.actions.retry')}
          </AppText>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.darkFill,
  },
  message: { flex: 1, rowGap: 0, paddingVertical: SPACING.xs },
  retry: { alignItems: 'flex-end', justifyContent: 'center' },
});
