import { Image, TextInput } from 'react-native';
import type {
  DatePickerProps,
  ImageViewerProps,
} from '../../../src/services/device/types';

/** Confirms the `YYYY-MM-DD` date that a test types into it. */
export const FakeDatePicker = ({ initialDate, onConfirm }: DatePickerProps) => (
  <TextInput
    aria-label="Date picker"
    defaultValue={initialDate}
    onChangeText={onConfirm}
  />
);

export const FakeImageViewer = ({ uri, header }: ImageViewerProps) => (
  <>
    {header}
    <Image aria-label="Image viewer" source={{ uri }} />
  </>
);
