import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import { Logo } from '../../components/common/account/Logo';
import { AppText } from '../../components/common/display/AppText';
import { DetailRow } from '../../components/common/display/DetailRow';
import { Card } from '../../components/common/layout/Card';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { ScrollBody } from '../../components/common/layout/ScrollBody';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('account.about.title')} />}>
      <ScrollBody>
        <Logo />
        <Card>
          <DetailRow label={t('account.about.version')} value={appConfig.expo.version} />
        </Card>
        <Card>
          <AppText role="heading" variant="label">
            {t('account.about.privacy')}
          </AppText>
          <AppText>{t('account.about.noTracking')}</AppText>
          <AppText>{t('account.about.storedData')}</AppText>
          <AppText>{t('account.about.sharedData')}</AppText>
        </Card>
        <Card>
          <AppText role="heading" variant="label">
            {t('account.about.credits')}
          </AppText>
          <AppText>{t('account.about.geoNames')}</AppText>
          <AppText>{t('account.about.otherCredits')}</AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
