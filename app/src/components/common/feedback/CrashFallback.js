import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clearCacheStorage } from '../../../api/cacheStorage';
import { COLORS } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  async function reopenApp() {
    // Saved data could cause the same crash again. Offline it is kept: it holds the redemption codes.
    if (isOnline) await clearCacheStorage();
    resetErrorBoundary();
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ title: t('common.errors.crashAction'), onPress: reopenApp }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: COLORS.page },
});
