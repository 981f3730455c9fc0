import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fakeBlobUtil } from './fakeBlobUtil';

/** Makes the mocked resizer write `resized-1.jpg`, `resized-2.jpg` and so on. */
export function mockImageResizer(outputSize = 600_000): void {
  let outputCount = 0;
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockImplementation(
      async (uri, width, height, _format, _quality, _rotation, outputPath) => {
        if (!(await fakeBlobUtil.fs.exists(uri.replace('file://', '')))) {
          throw new Error('Unable to load source image from path');
        }
        if (!outputPath || !(await fakeBlobUtil.fs.exists(outputPath))) {
          throw new Error('No such file or directory');
        }
        outputCount += 1;
        const name = `resized-${outputCount}.jpg`;
        const path = `${outputPath}/${name}`;
        fakeBlobUtil.writeFile(path);
        return {
          name,
          path,
          uri: `file://${path}`,
          size: outputSize,
          width,
          height,
        };
      },
    );
}
