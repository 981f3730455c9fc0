import { createContext, type ReactNode, useContext, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { ImageViewerProps } from './types';

// The library takes a component type. A new type on each render would remount
// the header and cancel a press in progress.
const HeaderContext = createContext<ReactNode>(null);
const Header = () => useContext(HeaderContext);

const ImageViewer = ({ uri, header, onClose }: ImageViewerProps) => {
  // The library measures the image again whenever its source object changes.
  const images = useMemo(() => [{ uri }], [uri]);

  return (
    <HeaderContext value={header}>
      <ImageViewing
        visible
        images={images}
        imageIndex={0}
        HeaderComponent={Header}
        onRequestClose={onClose}
      />
    </HeaderContext>
  );
};

export default ImageViewer;
