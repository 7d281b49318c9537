import { expectSuccess } from '@milepost/test/support/apiClient';
import { buildUploadForm } from '@milepost/test/support/factories';
import sharp from 'sharp';

/** The two background colours and the motif colour of each palette. */
const PALETTES = {
  sky: ['#c9ecff', '#38a8e8', '#0b5fa5'],
  orange: ['#ffe3c4', '#fb923c', '#c2410c'],
  green: ['#d3f7e4', '#3fc796', '#04705a'],
  indigo: ['#dfe3ff', '#8b93f8', '#4338ca'],
  pink: ['#ffdfee', '#f37fb7', '#be185d'],
  yellow: ['#fff4c7', '#f9c847', '#b45309'],
  slate: ['#e9edf3', '#9aa7ba', '#dc2626'],
  deepOrange: ['#ff3d00', '#fb7a24', '#fff7ed'],
  deepBlue: ['#0a6cff', '#1aa7f0', '#fde047'],
  deepGreen: ['#00b383', '#12b886', '#04705a'],
  deepIndigo: ['#5b4bff', '#7c83fa', '#4338ca'],
};

/** Draws `picture`, which is `[drawMotif, paletteName]`, uploads it as `account` and returns its key. */
export async function uploadPicture(
  account,
  [drawMotif, paletteName],
  { purpose = 'photo', motifX = 600, motifScale = 1 } = {},
) {
  const [lightColor, darkColor, motifColor] = PALETTES[paletteName];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="860">
    <linearGradient id="background" x2="1" y2="1"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></linearGradient>
    <rect width="1200" height="860" fill="url(#background)"/>
    <g fill="#fff" opacity=".18"><circle cx="${motifX}" cy="430" r="380"/><circle cx="90" cy="780" r="190"/><circle cx="1140" cy="70" r="150"/></g>
    <g transform="translate(${motifX} 430) scale(${motifScale})">${drawMotif(motifColor)}</g>
  </svg>`;
  const jpegBuffer = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  const { key } = await expectSuccess(
    account.api.post(`/media?purpose=${purpose}`, buildUploadForm(jpegBuffer)),
  );
  return key;
}
