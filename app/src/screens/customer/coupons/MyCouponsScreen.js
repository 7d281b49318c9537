import { USER_COUPON_STATES } from '@milepost/rules/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/common/controls/SegmentedTabs';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { Header } from '../../../components/common/layout/Header';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Screen } from '../../../components/common/layout/Screen';
import { UserCouponCard } from '../../../components/customer/coupons/UserCouponCard';
import { useMyCoupons } from '../../../hooks/customer/coupons/useMyCoupons';

function renderCoupon({ item }) {
  return <UserCouponCard userCoupon={item} />;
}

export function MyCouponsScreen({ navigation }) {
  const { t } = useTranslation();
  const [state, setState] = useState('Unused');
  const query = useMyCoupons(state);
  const tabs = USER_COUPON_STATES.map((value) => ({ value, label: t(`coupons.states.${value}`) }));
  const browseAction = {
    title: t('coupons.findOffers'),
    onPress: () => navigation.navigate('OfferList', { kind: 'shop' }),
  };

  return (
    <Screen
      query={query}
      header={
        <Header title={t('coupons.title')}>
          <SegmentedTabs options={tabs} value={state} onChange={setState} />
        </Header>
      }
    >
      <QueryList
        key={state}
        query={query}
        renderItem={renderCoupon}
        emptyState={
          <EmptyState
            icon="ticket-outline"
            title={t(`coupons.empty.${state}.title`)}
            message={t(`coupons.empty.${state}.message`)}
            action={state === 'Unused' && browseAction}
          />
        }
      />
    </Screen>
  );
}
