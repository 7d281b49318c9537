import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AccountMenu } from '../../../components/common/account/AccountMenu';
import { MenuRow } from '../../../components/common/controls/MenuRow';
import { AppText } from '../../../components/common/display/AppText';
import { Thumbnail } from '../../../components/common/display/Thumbnail';
import { Card } from '../../../components/common/layout/Card';
import { DarkHeader } from '../../../components/common/layout/DarkHeader';
import { Row } from '../../../components/common/layout/Row';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { TextColumn } from '../../../components/common/layout/TextColumn';
import { COLORS } from '../../../constants/theme';
import { useUnreadNewsCount } from '../../../hooks/customer/news/useUnreadNewsCount';
import { selectUser } from '../../../store/sessionSlice';
import { formatPhone } from '../../../utils/formatValues';

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const unreadNewsCount = useUnreadNewsCount();

  const header = (
    <DarkHeader>
      <Row>
        <Thumbnail icon="person" tone="accent" size={56} />
        <TextColumn>
          <AppText role="heading" variant="title" color={COLORS.onFill}>
            {formatPhone(user.phone)}
          </AppText>
          <AppText variant="caption" color={COLORS.onFillSecondary}>
            {t('account.me.subtitle')}
          </AppText>
        </TextColumn>
      </Row>
    </DarkHeader>
  );

  return (
    <Screen header={header}>
      <ScrollBody>
        <Card>
          <MenuRow
            icon="car-sport"
            tone="accent"
            title={t('account.me.cars')}
            onPress={() => navigation.navigate('Cars')}
          />
          <MenuRow
            icon="location"
            tone="green"
            title={t('account.me.addresses')}
            onPress={() => navigation.navigate('Addresses')}
          />
          <MenuRow
            icon="ticket"
            tone="amber"
            title={t('account.me.coupons')}
            onPress={() => navigation.navigate('MyCoupons')}
          />
          <MenuRow
            icon="heart"
            tone="pink"
            title={t('account.me.favorites')}
            onPress={() => navigation.navigate('Favorites')}
          />
          <MenuRow
            icon="newspaper"
            tone="indigo"
            title={t('account.me.news')}
            count={unreadNewsCount}
            onPress={() => navigation.navigate('NewsList')}
          />
        </Card>
        <AccountMenu />
      </ScrollBody>
    </Screen>
  );
}
