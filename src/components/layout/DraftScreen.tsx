import DraftWriteWarning from '../form/DraftWriteWarning';
import Screen, { type ScreenLayoutProps } from './Screen';

/** A screen whose form saves itself on the device. */
const DraftScreen = ({ footer, ...props }: ScreenLayoutProps) => (
  <Screen
    {...props}
    footer={
      <>
        <DraftWriteWarning />
        {footer}
      </>
    }
  />
);

export default DraftScreen;
