import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';
import { Sheet } from '../../common/overlays/Sheet';
import { FeeForm } from './FeeForm';

export function AdjustFeeButton({ order }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('merchantOrders.fee.adjust');
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button
        variant="tint"
        icon="create-outline"
        title={title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} onClose={closeSheet} title={title}>
        <FeeForm order={order} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
