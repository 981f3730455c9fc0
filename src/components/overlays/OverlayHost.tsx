import {
  createContext,
  Fragment,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows `overlay` under `id`, or removes it when `overlay` is null. */
type SetOverlay = (id: string, overlay: ReactNode) => void;

export const OverlayContext = createContext<SetOverlay | null>(null);

interface OverlayHostProps extends PropsWithChildren {
  /** Hides the content and its overlays from sight and screen readers, and keeps it mounted. */
  isHidden?: boolean;
}

/** Draws sheets above its content. A `Modal` would have its own window, above the lock screen. */
const OverlayHost = ({ isHidden, children }: OverlayHostProps) => {
  const [overlays, setOverlays] = useState<[string, ReactNode][]>([]);

  const setOverlay = useCallback<SetOverlay>((id, overlay) => {
    setOverlays(current =>
      [...new Map(current).set(id, overlay)].filter(
        ([, node]) => node !== null,
      ),
    );
  }, []);

  return (
    <View
      // With view flattening, a change of `isHidden` would reattach every native screen.
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      <View
        aria-hidden={isHidden || overlays.length > 0}
        collapsable={false}
        style={styles.content}
      >
        <OverlayContext value={setOverlay}>{children}</OverlayContext>
      </View>
      {!isHidden &&
        overlays.map(([id, overlay]) => (
          <Fragment key={id}>{overlay}</Fragment>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

export default OverlayHost;
