import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/common/controls/SegmentedTabs';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { DailyChartCard } from '../../../components/merchant/dashboard/DailyChartCard';
import { DashboardFigures } from '../../../components/merchant/dashboard/DashboardFigures';
import { TopProductsCard } from '../../../components/merchant/dashboard/TopProductsCard';
import { ShopHeader } from '../../../components/merchant/shop/ShopHeader';
import { ShopRequired } from '../../../components/merchant/shop/ShopRequired';
import { ShopStatusCard } from '../../../components/merchant/shop/ShopStatusCard';
import { DASHBOARD_PERIODS, useDashboard } from '../../../hooks/merchant/dashboard/useDashboard';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';

export function DashboardScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('today');
  const { data: shop } = useMerchantShop();
  const dashboardQuery = useDashboard(period, { enabled: Boolean(shop) });

  const periodOptions = DASHBOARD_PERIODS.map((value) => ({
    value,
    label: t(`dashboard.periods.${value}`),
  }));
  const header = (
    <ShopHeader shop={shop}>
      {shop && <SegmentedTabs options={periodOptions} value={period} onChange={setPeriod} />}
    </ShopHeader>
  );

  return (
    <Screen header={header} query={shop ? dashboardQuery : undefined}>
      <ShopRequired>
        <ScrollBody query={dashboardQuery}>
          {shop && shop.status !== 'Approved' && <ShopStatusCard shop={shop} />}
          <QueryBoundary query={dashboardQuery}>
            {(dashboard) => (
              <>
                <DashboardFigures dashboard={dashboard} />
                <DailyChartCard days={dashboard.days} />
                <TopProductsCard products={dashboard.topProducts} />
              </>
            )}
          </QueryBoundary>
        </ScrollBody>
      </ShopRequired>
    </Screen>
  );
}
