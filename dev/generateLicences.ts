// Writes the notices that the Licences screen shows. Run it after changing a dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

const COPYRIGHT_LINE = /^.*Copyright (\(c\)|©|\d).*$/gim;

interface Licence {
  name: string;
  notices: string[];
  text: string;
}

function readLicenceFile(directory: string): string {
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name),
  );
  return fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : '';
}

function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const licences = new Map<string, Licence>();
for (const packageName of Object.keys(dependencies)) {
  const directory = `node_modules/${packageName}`;
  const name: string = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  ).license;
  const text = readLicenceFile(directory);
  const licence = licences.get(name) ?? { name, notices: [], text: '' };
  licence.notices.push(
    [packageName, ...(text.match(COPYRIGHT_LINE) ?? [])].join('\n'),
  );
  licence.text ||= unwrapLines(text.replace(COPYRIGHT_LINE, ''));
  licences.set(name, licence);
}
const fontLicence = {
  name: 'OFL-1.1',
  notices: ['Noto Sans Lao'],
  text: unwrapLines(readFileSync('src/assets/fonts/OFL.txt', 'utf8')),
};
writeFileSync(
  'src/config/licences.json',
  `${JSON.stringify([...licences.values(), fontLicence], null, 2)}\n`,
);
