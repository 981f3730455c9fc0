// Builds the release bundle of each platform as Gradle and Xcode do, without their SDKs.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const EXAMPLE_API_BASE_URL = 'https://api.kipdee.example';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runMetro(platform: string, bundlePath: string): void {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      env: { API_BASE_URL: EXAMPLE_API_BASE_URL, ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = sources.filter(source => source.startsWith(devDirectory));
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files of dev/: ${devSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    HERMESC_PATH,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runMetro(platform, bundlePath);
  assertNoDevSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${size.toLocaleString('en-US')} bytes`);
}
