import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { selectIsCityManual } from '../../../store/citySlice';
import { locateDevice } from '../../../store/positionSlice';

/**
 * Locates the device on mount and whenever the app returns to the foreground. It asks for permission
 * only on mount, and never after a manual choice of city.
 */
export function useCityDetection() {
  const store = useStore();

  useEffect(() => {
    store.dispatch(locateDevice({ canPrompt: !selectIsCityManual(store.getState()) }));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.dispatch(locateDevice({ canPrompt: false }));
    });
    return () => subscription.remove();
  }, [store]);
}
