import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatAddress, formatPhone, joinDetails } from '../../../utils/formatValues';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TextColumn } from '../layout/TextColumn';

/** One end of a delivery. With `isOrigin`, a line leads down to the next stop in the Card. */
export function AddressStop({ label, address, isOrigin = false }) {
  return (
    <View accessible style={styles.stop}>
      <View style={styles.marker}>
        <Icon
          name={isOrigin ? 'radio-button-on' : 'location'}
          size={16}
          color={isOrigin ? COLORS.text : COLORS.accent}
        />
        {isOrigin && <View style={styles.line} />}
      </View>
      <TextColumn>
        <AppText variant="label">{label}</AppText>
        <AppText selectable variant="bodyStrong">
          {formatAddress(address)}
        </AppText>
        <AppText selectable variant="caption">
          {joinDetails(address.contactName, formatPhone(address.contactPhone))}
        </AppText>
      </TextColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center', gap: SPACING.xs },
  line: { flex: 1, width: 2, marginBottom: -SPACING.sm, backgroundColor: COLORS.line },
});
