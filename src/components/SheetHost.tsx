import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { layout } from './layoutStyles';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetHostContext = createContext<() => () => void>(() => () => {});

/** Hides the screens from screen readers while a sheet covers them. */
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
