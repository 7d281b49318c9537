// A business licence carries a unified social credit code, defined by GB 32100-2015.
const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const CHECK_WEIGHTS = [1, 3, 9, 27, 19, 26, 16, 17, 20, 29, 25, 13, 8, 24, 10, 30, 28];

export const LICENCE_NO_LENGTH = 18;

/** Returns the first character of a normalized `licenceNo` that is outside the alphabet, if any. */
export function findInvalidLicenceCharacter(licenceNo) {
  return [...licenceNo].find((character) => !ALPHABET.includes(character));
}

/** Some issued codes fail this check, so a failure is a flag for review and never a refusal. */
export function hasValidCheckDigit(licenceNo) {
  const weightedSum = CHECK_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * ALPHABET.indexOf(licenceNo[index]),
    0,
  );
  const checkValue = ALPHABET.indexOf(licenceNo[LICENCE_NO_LENGTH - 1]);
  return (weightedSum + checkValue) % ALPHABET.length === 0;
}
