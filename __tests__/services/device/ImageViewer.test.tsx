import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import ImageViewer from '../../../src/services/device/ImageViewer';

jest.mock('react-native-image-viewing', () =>
  jest.fn(({ HeaderComponent }) => <HeaderComponent imageIndex={0} />),
);

const URI = 'file:///photos/front.jpg';

function createViewer(title: string, onClose = jest.fn()) {
  return (
    <ImageViewer uri={URI} header={<Text>{title}</Text>} onClose={onClose} />
  );
}

function getLibraryProps() {
  return jest.mocked(ImageViewing).mock.lastCall?.[0];
}

it('shows the image', () => {
  render(createViewer('Front'));

  expect(getLibraryProps()).toMatchObject({
    visible: true,
    images: [{ uri: URI }],
  });
});

it('renders the latest header', () => {
  render(createViewer('Front'));

  screen.rerender(createViewer('Back'));

  expect(screen.getByText('Back')).toBeOnTheScreen();
});

it('keeps the header component type across renders', () => {
  render(createViewer('Front'));
  const headerComponent = getLibraryProps()?.HeaderComponent;

  screen.rerender(createViewer('Back'));

  expect(getLibraryProps()?.HeaderComponent).toBe(headerComponent);
});

it('calls onClose for a swipe or the back button', () => {
  const onClose = jest.fn();
  render(createViewer('Front', onClose));

  getLibraryProps()?.onRequestClose();

  expect(onClose).toHaveBeenCalledTimes(1);
});
