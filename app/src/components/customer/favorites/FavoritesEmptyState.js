import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/feedback/EmptyState';

export function FavoritesEmptyState({ group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function browseGroup() {
    if (group === 'shops') navigation.popTo('Tabs', { screen: 'Shops' });
    else navigation.navigate('OfferList', {});
  }

  return (
    <EmptyState
      icon="heart-outline"
      title={t(`favorites.empty.${group}.title`)}
      message={t(`favorites.empty.${group}.message`)}
      action={{ title: t(`favorites.empty.${group}.action`), onPress: browseGroup }}
    />
  );
}
