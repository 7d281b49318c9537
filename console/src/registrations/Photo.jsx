import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';

/** A captioned thumbnail that opens the photo at full size, under `dialogTitle`. */
export function Photo({ label, dialogTitle = label, url, thumbnailUrl = url }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button type="button" className="photo" onClick={() => setIsOpen(true)}>
        <img src={thumbnailUrl} alt="" />
        <small>{label}</small>
      </button>
      {isOpen && (
        <Dialog title={dialogTitle} className="photo-dialog" onClose={() => setIsOpen(false)}>
          <img src={url} alt={label} />
          <div className="actions">
            <button type="button" className="button" onClick={() => setIsOpen(false)}>
              {t('actions.close')}
            </button>
          </div>
        </Dialog>
      )}
    </>
  );
}
