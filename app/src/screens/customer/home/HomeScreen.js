import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/controls/IconButton';
import { DarkHeader } from '../../../components/common/layout/DarkHeader';
import { Row } from '../../../components/common/layout/Row';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { DueReminderCards } from '../../../components/customer/cars/DueReminderCards';
import { CityButton } from '../../../components/customer/city/CityButton';
import { EmptyCityState } from '../../../components/customer/city/EmptyCityState';
import { AddCarCard } from '../../../components/customer/home/AddCarCard';
import { CategoryTile } from '../../../components/customer/home/CategoryTile';
import { FeaturedOffers } from '../../../components/customer/home/FeaturedOffers';
import { NewsCarousel } from '../../../components/customer/news/NewsCarousel';
import { OpenOrderCards } from '../../../components/customer/orders/OpenOrderCards';
import { useHome } from '../../../hooks/customer/home/useHome';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { cityOffers, isCityEmpty, activeQueries } = useHome();

  const header = (
    <DarkHeader>
      <Row isSpread>
        <CityButton isOnFill />
        <IconButton
          icon="search"
          variant="onFill"
          label={t('home.search')}
          onPress={() => navigation.navigate('OfferList', { isSearching: true })}
        />
      </Row>
    </DarkHeader>
  );

  return (
    <Screen query={cityOffers.query} header={header}>
      <ScrollBody query={activeQueries}>
        {isCityEmpty && <EmptyCityState />}
        <NewsCarousel />
        <View style={styles.tiles}>
          {PRODUCT_KINDS.map((kind) => (
            <CategoryTile key={kind} kind={kind} />
          ))}
        </View>
        <OpenOrderCards />
        <DueReminderCards />
        <AddCarCard />
        <FeaturedOffers cityOffers={cityOffers} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
