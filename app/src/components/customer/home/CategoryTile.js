import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { COLORS, RADII, SPACING, TONES } from '../../../constants/theme';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';

export function CategoryTile({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = KIND_APPEARANCE[kind];
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      onPress={() => navigation.navigate('OfferList', { kind })}
      style={[styles.tile, { backgroundColor: background }]}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={26} color={foreground} />
      </View>
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
        {t(`common.kinds.${kind}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: COLORS.surface,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
