import { useTranslation } from 'react-i18next';
import { EDITION_APPEARANCE } from '../../../constants/categories';
import { COLORS } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Thumbnail } from '../display/Thumbnail';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { TextColumn } from '../layout/TextColumn';

export function EditionCard({ edition, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row>
        <Thumbnail size={64} {...EDITION_APPEARANCE[edition]} />
        <TextColumn>
          <AppText variant="heading">{t(`account.editions.${edition}.title`)}</AppText>
          <AppText variant="caption">{t(`account.editions.${edition}.description`)}</AppText>
        </TextColumn>
        <Icon name="chevron-forward" color={COLORS.textSecondary} />
      </Row>
    </Card>
  );
}
