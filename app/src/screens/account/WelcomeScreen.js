import { ROLES } from '@milepost/rules/enums';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { EditionCard } from '../../components/common/account/EditionCard';
import { Logo } from '../../components/common/account/Logo';
import { AppText } from '../../components/common/display/AppText';
import { DarkHeader } from '../../components/common/layout/DarkHeader';
import { SPACING } from '../../constants/theme';
import { setEdition } from '../../store/preferencesSlice';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  function chooseEdition(edition) {
    dispatch(setEdition(edition));
    navigation.navigate('SignIn');
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <DarkHeader style={styles.header}>
        <Logo isOnFill />
      </DarkHeader>
      <View style={[styles.editions, { paddingBottom: insets.bottom + SPACING.xxl }]}>
        <AppText variant="label" align="center">
          {t('account.chooseEdition')}
        </AppText>
        {ROLES.map((edition) => (
          <EditionCard key={edition} edition={edition} onPress={() => chooseEdition(edition)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { flexGrow: 1, justifyContent: 'center' },
  editions: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl },
});
