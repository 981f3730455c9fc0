import { XMLParser } from 'fast-xml-parser';
import { readProjectFile } from './projectFiles';

/** Attributes become properties without their prefix: `android:name` is `name`. */
export function parseAndroidXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(relativePath));
}
