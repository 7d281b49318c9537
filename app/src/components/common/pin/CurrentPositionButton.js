import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDevicePosition } from '../../../utils/readDevicePosition';
import { showErrorToast } from '../../../utils/toasts';
import { Button } from '../controls/Button';

export function CurrentPositionButton({ onPosition }) {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice() {
    setIsLocating(true);
    const position = await readDevicePosition();
    setIsLocating(false);
    if (position) onPosition(position);
    else showErrorToast(t('pin.positionUnavailable'));
  }

  return (
    <Button
      isCompact
      variant="tint"
      icon="locate"
      title={t('pin.useCurrentPosition')}
      isLoading={isLocating}
      onPress={locateDevice}
    />
  );
}
