import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useStores } from './useStores';

/** True while this screen has the navigation focus and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { surfaces } = useStores();
  const isAppResumed = useStore(surfaces.state, state => state.surface === 'app');
  return useIsFocused() && isAppResumed;
}
