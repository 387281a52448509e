import { noop, omit } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetsById = Record<string, ReactNode>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>>>(noop);

/** Draws the open sheets above its children. A native modal would be drawn above the lock gate. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
  const sheets = Object.entries(sheetsById);
  return (
    <SetSheetsContext value={setSheetsById}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SetSheetsContext>
  );
}

/** Renders `children` in the host, where they see the host's contexts and not the screen's. */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const setSheetsById = useContext(SetSheetsContext);
  useLayoutEffect(() => {
    setSheetsById((sheets) => ({ ...sheets, [id]: children }));
    return () => setSheetsById((sheets) => omit(sheets, [id]));
  }, [children, id, setSheetsById]);
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
