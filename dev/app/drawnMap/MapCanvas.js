import { COLORS, IS_DARK_THEME } from '@milepost/app/src/constants/theme';
import { NEARBY_RADIUS_KM } from '@milepost/rules/distance';
import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

const TILE_SIZE = 480;
const USER_COLOR = '#0284C7';
const PALETTE = IS_DARK_THEME
  ? { land: '#1F2024', street: '#2A2B31', road: '#3A3B43', park: '#1B3028', water: '#162F40' }
  : { land: '#EEEDE9', street: '#F9F9F7', road: '#FFFFFF', park: '#D5EBD5', water: '#C3E2F4' };

// Each path meets opposite edges of the tile at the same offset, so the pattern has no seams.
const STREETS =
  'M0 30H480M0 70H300M0 165H480M150 205H480M0 250H210M0 335H480M90 435H480M0 465H480' +
  'M35 0V480M90 120V480M210 0V335M255 0V480M300 0V205M335 165V480M440 0V480';
const ROADS = 'M0 120H480M0 385H480M150 0V480M385 0V480M150 120C260 120 385 260 385 385';
const RIVER = 'M-20 290H0C90 290 110 235 210 262S380 290 480 290H500';
const PIN = 'M0 0C-5 -10 -14 -16 -14 -26A14 14 0 1 1 14 -26C14 -16 5 -10 0 0Z';

/** Draws invented streets that follow panning and zooming, the user's position and the pin. */
export function MapCanvas({ projection, userPosition, pin }) {
  const patternId = useId();
  const { pixelsPerKm, getPixel } = projection;
  const scale = 0.55 * 2 ** (Math.log2(pixelsPerKm) % 1);
  const tileSize = TILE_SIZE * scale;
  const origin = getPixel({ lat: 0, lng: 0 });

  function buildTranslation(position) {
    const { x, y } = getPixel(position);
    return `translate(${x} ${y})`;
  }

  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          x={origin.x % tileSize}
          y={origin.y % tileSize}
          width={tileSize}
          height={tileSize}
        >
          <G transform={`scale(${scale})`} fill="none">
            <Path d={STREETS} stroke={PALETTE.street} strokeWidth={3} />
            <Rect x={40} y={35} width={103} height={78} rx={12} fill={PALETTE.park} />
            <Rect x={260} y={392} width={118} height={68} rx={12} fill={PALETTE.park} />
            <Rect x={392} y={170} width={43} height={30} rx={8} fill={PALETTE.park} />
            <Path d={RIVER} stroke={PALETTE.water} strokeWidth={20} />
            <Path d={ROADS} stroke={PALETTE.road} strokeWidth={7} />
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={PALETTE.land} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {userPosition && (
        <G transform={buildTranslation(userPosition)} fill={USER_COLOR}>
          <Circle
            r={NEARBY_RADIUS_KM * pixelsPerKm}
            fillOpacity={0.05}
            stroke={USER_COLOR}
            strokeOpacity={0.5}
            strokeDasharray="5 5"
          />
          <Circle r={16} fillOpacity={0.2} />
          <Circle r={7} stroke={COLORS.onFill} strokeWidth={3} />
        </G>
      )}
      {pin && (
        <G transform={buildTranslation(pin)}>
          <Path d={PIN} fill={COLORS.accentFill} stroke={COLORS.onFill} strokeWidth={2} />
          <Circle cy={-26} r={5} fill={COLORS.onFill} />
        </G>
      )}
    </Svg>
  );
}
