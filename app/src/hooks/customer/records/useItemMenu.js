import { useState } from 'react';

/** The state of a list's one menu sheet. `menuItem` stays set during the closing animation. */
export function useItemMenu() {
  const [menuItem, setMenuItem] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  function openMenu(item) {
    setMenuItem(item);
    setIsVisible(true);
  }

  return { menuItem, openMenu, sheetProps: { isVisible, onClose: () => setIsVisible(false) } };
}
