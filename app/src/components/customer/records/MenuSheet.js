import { MenuRow } from '../../common/controls/MenuRow';
import { Sheet } from '../../common/overlays/Sheet';

/** A sheet that closes on any of its `actions`, each the props of a MenuRow or false to omit it. */
export function MenuSheet({ actions, onClose, ...sheetProps }) {
  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {actions.filter(Boolean).map((action) => (
        <MenuRow key={action.title} {...action} onPress={() => runAction(action)} />
      ))}
    </Sheet>
  );
}
