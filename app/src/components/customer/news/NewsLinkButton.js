import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';

function getLinkRoute({ type, id, kind }) {
  if (type === 'product') return { screen: 'ProductDetail', params: { productId: id } };
  if (type === 'coupon') return { screen: 'CouponDetail', params: { couponId: id } };
  return { screen: 'OfferList', params: { kind } };
}

export function NewsLinkButton({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screen, params } = getLinkRoute(link);
  const category = link.kind && t(`common.kinds.${link.kind}`);
  return (
    <Button
      title={t(`news.links.${link.type}`, { category })}
      onPress={() => navigation.navigate(screen, params)}
    />
  );
}
