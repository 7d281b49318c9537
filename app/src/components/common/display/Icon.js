import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '../../../constants/theme';

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = COLORS.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
