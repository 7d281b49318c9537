import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { TextColumn } from '../layout/TextColumn';

/** A tinted message that stays on the screen. */
export function Notice({ title, message, tone = 'amber', icon = 'information-circle' }) {
  const { foreground, background } = TONES[tone];
  return (
    <Row accessible role="status" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <TextColumn>
        {title ? (
          <AppText variant="button" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText color={foreground}>{message}</AppText> : null}
      </TextColumn>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
  },
});
