import { useId, useLayoutEffect, useRef } from 'react';

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, className, onClose, children }) {
  const titleId = useId();
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog.close();
  }, []);

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} className={className} onCancel={onClose}>
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
}
