import { createPortal } from 'react-dom';
import type { ImageViewerProps } from '../../../src/services/device/types';

/** Like the native viewer's window, it lies above everything that the app draws. */
const BrowserImageViewer = ({ uri, header }: ImageViewerProps) =>
  createPortal(
    <div
      role="dialog"
      aria-label="Photo viewer"
      className="viewer"
      style={{ backgroundImage: `url(${uri})` }}
    >
      {header}
    </div>,
    document.querySelector('.phone') ?? document.body,
  );

export default BrowserImageViewer;
