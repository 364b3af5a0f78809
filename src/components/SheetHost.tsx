import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { layout } from './layoutStyles';

/** Registers an open sheet and returns the function that unregisters it. */
const SheetHostContext = createContext<() => () => void>(() => () => {});

/** Hides the screens from screen readers while the calling sheet or dialog is mounted. */
export function useHideScreens(): void {
  const registerSheet = useContext(SheetHostContext);
  useEffect(registerSheet, [registerSheet]);
}

/** Wraps the screens that `useHideScreens` hides. Android ignores `aria-modal`. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  return (
    <SheetHostContext value={registerSheet}>
      <View collapsable={false} aria-hidden={openSheetCount > 0} style={layout.fill}>
        {children}
      </View>
    </SheetHostContext>
  );
}
