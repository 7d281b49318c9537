import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmDialog } from '../components/common/overlays/ConfirmDialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve, isVisible: true })),
    [],
  );

  function handleAnswer(isConfirmed) {
    // The options stay rendered during the closing animation.
    setRequest({ ...request, isVisible: false });
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && (
        <ConfirmDialog {...request.options} isVisible={request.isVisible} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}

/**
 * Returns `confirmAction({ title, message?, confirmLabel, cancelLabel?, isDestructive? })`, which
 * resolves to a boolean. To confirm over an open Sheet, call this hook inside the Sheet's content.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
