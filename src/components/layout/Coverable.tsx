import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** What hides the app for now, such as the lock. */
export const CoverContext = createContext<ReactElement | null>(null);

/**
 * Draws the cover over its children, which stay mounted and out of reach. Each
 * sheet needs its own, because a `Modal` is a native window above all else.
 */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const cover = useContext(CoverContext);
  return (
    <>
      {/* If it were flattened while uncovered, covering would move every native view in it. */}
      <View
        collapsable={false}
        aria-hidden={cover !== null}
        style={[styles.content, cover && styles.covered]}
      >
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
