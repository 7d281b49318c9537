import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { STAR_VALUES } from '../../common/display/Stars';
import { FieldError } from '../../common/fields/FieldError';
import { Row } from '../../common/layout/Row';

export function StarRatingField({ control, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const starCount = Number(field.value);

  return (
    <View style={styles.field}>
      <AppText variant="heading" align="center">
        {t('orders.review.question')}
      </AppText>
      <Row role="radiogroup" aria-label={t('orders.review.question')} gap="xs">
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === starCount}
            label={t('common.rating.stars', { count: value })}
            onPress={() => field.onChange(value)}
            style={styles.star}
          >
            <Icon
              name={value <= starCount ? 'star' : 'star-outline'}
              size={36}
              color={COLORS.star}
            />
          </Touchable>
        ))}
      </Row>
      {fieldState.error ? (
        <FieldError message={t('orders.review.starsRequired')} />
      ) : (
        <AppText variant="caption">
          {starCount > 0 ? t(`orders.review.ratings.${starCount}`) : t('orders.review.prompt')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  star: { alignItems: 'center', justifyContent: 'center' },
});
