// Noise of this amplitude makes the JPEG about 1 MB at quality 75.
const NOISE_AMPLITUDE = 270;

function addNoise(image: ImageData): ImageData {
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const noise = (Math.random() - 0.5) * NOISE_AMPLITUDE;
    const pixel = image.data.subarray(offset, offset + 3);
    pixel.set(pixel.map(channel => channel + noise));
  }
  return image;
}

export function drawSamplePhoto(hasNoise: boolean): Promise<Blob> {
  const canvas = new OffscreenCanvas(1600, 1200);
  // A new canvas always has a 2D context.
  const context = canvas.getContext('2d')!;
  const fillShape = (
    color: string,
    x: number,
    y: number,
    width: number,
    height: number,
    radius: number,
  ) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  };
  fillShape('#9C8468', 0, 0, 1600, 1200, 0);
  fillShape('#E6F0F7', 160, 170, 1280, 860, 60);
  fillShape('#7F9FC4', 240, 250, 1120, 70, 35);
  fillShape('#B9CCE2', 240, 390, 320, 380, 24);
  [420, 540, 660].forEach(y => fillShape('#9FB1C5', 630, y, 680, 50, 25));
  context.fillStyle = '#C0262D';
  context.textAlign = 'center';
  context.font = 'bold 120px sans-serif';
  context.fillText('SPECIMEN', 800, 910);
  // The id makes every sample distinct, as the server stores equal photos once.
  context.font = '40px sans-serif';
  context.fillText(crypto.randomUUID(), 800, 980);
  if (hasNoise) {
    context.putImageData(
      addNoise(context.getImageData(0, 0, canvas.width, canvas.height)),
      0,
      0,
    );
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
