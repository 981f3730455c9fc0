import { useContext, useId, useLayoutEffect } from 'react';
import { OverlayContext } from './OverlayHost';
import SheetPanel, { type SheetProps } from './SheetPanel';

/** A bottom sheet, open while it is mounted, which the nearest `OverlayHost` draws. */
const Sheet = (props: SheetProps) => {
  const id = useId();
  const setOverlay = useContext(OverlayContext);

  useLayoutEffect(() => {
    setOverlay?.(id, <SheetPanel {...props} />);
    return () => setOverlay?.(id, null);
  }, [id, props, setOverlay]);

  return null;
};

export default Sheet;
