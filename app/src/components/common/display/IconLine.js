import { COLORS } from '../../../constants/theme';
import { Row } from '../layout/Row';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption after a small icon. */
export function IconLine({ icon, text, color = COLORS.textSecondary }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
