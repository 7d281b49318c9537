// Each motif returns SVG shapes centred on the origin, within about 300 units of it. `color` is the
// palette's saturated colour.
const INK = '#22252e';
const STEEL = '#cbd2dc';
const GLASS = '#d9efff';
const GOLD = '#fbbf24';

function repeatAround(count, shape) {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(360 / count) * index})">${shape}</g>`,
  ).join('');
}

function drawWheel(x, y, scale) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <circle r="240" fill="${INK}"/>${repeatAround(28, '<rect x="-7" y="-238" width="14" height="30" rx="6" fill="#444a58"/>')}
    <circle r="162" fill="${STEEL}"/><circle r="140" fill="#3a404d"/>
    ${repeatAround(5, '<path d="M-17 0-30-146h60L17 0z" fill="#f3f5f8"/>')}
    <circle r="44" fill="#fff"/><circle r="18" fill="#8a93a3"/></g>`;
}

function drawSparkle(x, y, size) {
  return `<path transform="translate(${x} ${y}) scale(${size})" d="M0-1Q.15-.15 1 0 .15.15 0 1-.15.15-1 0-.15-.15 0-1" fill="#fff"/>`;
}

export function drawCar(color) {
  return `<path d="M-310 110V40q0-44 52-54l62-92q20-28 58-28H40q36 0 60 26l84 88 78 14q52 12 52 60v56q0 22-22 22h-580q-22 0-22-22z" fill="${color}"/>
    <path d="M-205-18l46-70q9-14 28-14h70v84zM-37-102h70q22 0 36 15l66 69H-37z" fill="${GLASS}"/>
    <rect x="268" y="28" width="46" height="26" rx="12" fill="${GOLD}"/><rect x="-310" y="26" width="28" height="30" rx="8" fill="#fecaca"/>
    <path d="M-22 22h36M-160 22h36" stroke="#fff" stroke-width="10" stroke-linecap="round" opacity=".7"/>
    ${drawWheel(-180, 128, 0.3)}${drawWheel(185, 128, 0.3)}`;
}

export function drawCarWash(color) {
  const bubbles = [
    [-170, -150, 44],
    [-105, -172, 58],
    [-30, -160, 46],
    [34, -168, 36],
    [-240, -70, 34],
    [150, -200, 24],
    [215, -130, 16],
    [-215, -245, 18],
  ];
  const foam = bubbles.map(
    ([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" opacity=".93"/>`,
  );
  return `${drawCar(color)}${foam.join('')}${drawSparkle(265, -70, 40)}`;
}

export function drawPolishedCar(color) {
  return `${drawCar(color)}${drawSparkle(170, -150, 74)}${drawSparkle(260, -80, 36)}${drawSparkle(-235, -150, 46)}`;
}

export function drawTyre() {
  return drawWheel(0, 0, 1.05);
}

export function drawBrake(color) {
  return `<circle r="230" fill="${STEEL}"/><circle r="205" fill="#f3f5f8"/>${repeatAround(14, '<circle cy="-172" r="9" fill="#8a93a3"/><circle cx="24" cy="-136" r="9" fill="#8a93a3"/>')}
    <circle r="96" fill="${INK}"/>${repeatAround(5, `<circle cy="-58" r="13" fill="${STEEL}"/>`)}<circle r="26" fill="${STEEL}"/>
    <path d="M62-190A200 200 0 0 1 200-10" fill="none" stroke="${color}" stroke-width="112" stroke-linecap="round"/>`;
}

export function drawOilCan(color) {
  return `<rect x="-140" y="-262" width="110" height="64" rx="14" fill="${INK}"/>
    <path fill-rule="evenodd" d="M-150-204H70q110 0 110 120v284q0 44-44 44h-272q-44 0-44-44v-340zM40-156q-24 4-8 28l70 70q28 18 28-18 0-84-90-80z" fill="${color}"/>
    <rect x="-136" y="-26" width="272" height="220" rx="28" fill="#fff"/><path d="M0 6q60 74 60 104a60 60 0 0 1-120 0Q-60 80 0 6z" fill="${GOLD}"/>`;
}

export function drawBattery(color) {
  return `<rect x="-180" y="-200" width="76" height="60" rx="12" fill="${STEEL}"/><rect x="104" y="-200" width="76" height="60" rx="12" fill="#ef4444"/>
    <rect x="-240" y="-120" width="480" height="320" rx="32" fill="${INK}"/><rect x="-256" y="-152" width="512" height="76" rx="22" fill="${color}"/>
    <path d="M22-44-58 76h48l-14 90L58 40H10z" fill="${GOLD}"/><path d="M-190 60h64M126 60h64m-32-32v64" stroke="#fff" stroke-width="18" stroke-linecap="round"/>`;
}

export function drawSnowflake(color) {
  const arm =
    '<path d="M0 0v-176m-46 30 46 46 46-46" fill="none" stroke="#fff" stroke-width="22" stroke-linecap="round" stroke-linejoin="round"/>';
  return `<circle r="245" fill="${color}"/>${repeatAround(6, arm)}`;
}

export function drawChecklist(color) {
  const rows = [-100, 10, 120].map(
    (y) =>
      `<g fill="none" stroke-width="20" stroke-linecap="round" stroke-linejoin="round"><path d="M-120 ${y}l24 26 42-50" stroke="${color}"/><path d="M-6 ${y}h124" stroke="${STEEL}"/></g>`,
  );
  return `<rect x="-195" y="-230" width="390" height="480" rx="40" fill="${INK}"/><rect x="-165" y="-196" width="330" height="416" rx="20" fill="#fff"/>
    <rect x="-84" y="-260" width="168" height="84" rx="26" fill="${color}"/>${rows.join('')}`;
}

export function drawShield(color) {
  const outline = 'M0-260q100 66 220 70v170Q220 170 0 266-220 170-220-20v-170q120-4 220-70z';
  return `<path d="${outline}" fill="#fff"/><path transform="scale(.86)" d="${outline}" fill="${color}"/><g transform="translate(0 -22) scale(.46)">${drawCar('#fff')}</g>`;
}

export function drawParcel(color) {
  return `<path d="M0-240 230-130 0-20-230-130z" fill="#f5cf97"/><path d="M-230-130 0-20v270l-230-112z" fill="#e2ac66"/><path d="M230-130 0-20v270l230-112z" fill="#c98f47"/>
    <path d="M-140-173l56-27L146-90v96L90 33v-96z" fill="${color}"/><path d="M-186 24l116 56v76l-116-56z" fill="#fff"/>`;
}

export function drawEnvelope(color) {
  return `<g transform="rotate(-8)"><rect x="-260" y="-170" width="520" height="340" rx="30" fill="#fff"/>
    <path d="M-246-154 0 40l246-194M-246 154-74-18m320 172L74-18" fill="none" stroke="${STEEL}" stroke-width="12" stroke-linecap="round"/>
    <circle cy="34" r="54" fill="${color}"/>${drawSparkle(0, 34, 32)}</g>`;
}

export function drawTelevision(color) {
  return `<rect x="-280" y="-196" width="560" height="350" rx="36" fill="${INK}"/><rect x="-258" y="-174" width="516" height="306" rx="20" fill="${color}"/>
    <circle cy="-38" r="76" fill="#fff"/><path d="M-22-78 44-38-22 2z" fill="${color}"/>
    <path d="M-214 92h428" stroke="#fff" stroke-width="12" stroke-linecap="round" opacity=".4"/><path d="M-214 92h250" stroke="#fff" stroke-width="12" stroke-linecap="round"/>
    <rect x="-120" y="180" width="240" height="26" rx="13" fill="${INK}"/>`;
}

export function drawDashCamera(color) {
  return `<rect x="-100" y="-220" width="200" height="40" rx="20" fill="${INK}"/><rect x="-24" y="-190" width="48" height="90" fill="#444a58"/>
    <rect x="-250" y="-116" width="500" height="300" rx="64" fill="${INK}"/><circle cx="40" cy="34" r="116" fill="${STEEL}"/><circle cx="40" cy="34" r="94" fill="#11131a"/>
    <circle cx="40" cy="34" r="56" fill="${color}"/><circle cx="18" cy="12" r="17" fill="#fff"/><circle cx="-176" cy="-48" r="18" fill="#ef4444"/>`;
}

export function drawPhone(color) {
  const bars = [0, 1, 2, 3].map(
    (index) =>
      `<rect x="${index * 48 - 88}" y="${30 - index * 44}" width="32" height="${56 + index * 44}" rx="10" fill="${color}"/>`,
  );
  return `<g transform="rotate(8)"><rect x="-146" y="-262" width="292" height="524" rx="52" fill="${INK}"/><rect x="-128" y="-244" width="256" height="488" rx="36" fill="#fff"/>
    <rect x="-40" y="-226" width="80" height="20" rx="10" fill="${INK}"/>${bars.join('')}</g>`;
}

export function drawRouter(color) {
  return `<g fill="none" stroke-linecap="round"><path d="M-200 70v-190m400 190v-190" stroke="${INK}" stroke-width="24"/>
    <path d="M-46-40q46-40 92 0M-92-96q92-80 184 0M-136-154q136-116 272 0" stroke="${color}" stroke-width="28"/></g>
    <rect x="-264" y="50" width="528" height="140" rx="44" fill="#fff"/><path d="M-190 120h0m56 0h0m56 0h0" stroke="#22c55e" stroke-width="26" stroke-linecap="round"/>`;
}

export function drawWipers(color) {
  return `<path d="M-290-130q290-110 580 0l-60 290q-230-56-460 0z" fill="${GLASS}" stroke="${color}" stroke-width="26" stroke-linejoin="round"/>
    <path d="M-140 140-40-30M-84 20 4-120M70 134 170-24M126 24 210-96" stroke="${INK}" stroke-width="18" stroke-linecap="round"/>`;
}

export function drawStorefront(color) {
  const awning = Array.from(
    { length: 7 },
    (_, index) =>
      `<path d="M${index * 84 - 294}-130h84v56a42 42 0 0 1-84 0z" fill="${index % 2 ? '#fff' : color}"/>`,
  );
  return `<rect x="-270" y="-130" width="540" height="350" fill="#f3f5f8"/><rect x="-236" y="0" width="330" height="220" rx="10" fill="#444a58"/>
    <rect x="126" y="0" width="110" height="220" rx="10" fill="${GLASS}" stroke="${STEEL}" stroke-width="8"/><g transform="translate(-70 130) scale(.44)">${drawCar(GOLD)}</g>
    <rect x="-294" y="-226" width="588" height="100" rx="18" fill="${INK}"/><path d="M-110-176h270" stroke="#fff" stroke-width="24" stroke-linecap="round"/><circle cx="-168" cy="-176" r="24" fill="${GOLD}"/>
    ${awning.join('')}<rect x="-310" y="216" width="620" height="20" rx="10" fill="${INK}"/>`;
}

export function drawLicence() {
  return `<rect x="-300" y="-214" width="600" height="428" rx="12" fill="#fffdf5" stroke="#d6b25e" stroke-width="14"/>
    <text y="-110" font-family="sans-serif" font-size="52" font-weight="700" text-anchor="middle" fill="#a16207">SAMPLE LICENCE</text>
    <path d="M-230-40h460M-230 20h380M-230 80h260M-230 140h200" stroke="${STEEL}" stroke-width="16" stroke-linecap="round"/>
    <circle cx="180" cy="116" r="56" fill="none" stroke="#dc2626" stroke-width="10"/>`;
}
