// These packages ship no types. Only the members that the tests use are declared.

declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}

declare module 'xcode' {
  interface Reference {
    comment: string;
  }

  interface Project {
    parseSync(): Project;
    getBuildProperty(name: string, configuration: string): string;
    getFirstProject(): { firstProject: { knownRegions: string[] } };
    getFirstTarget(): { firstTarget: { buildPhases: Reference[] } };
    pbxFileReferenceSection(): Record<string, { path?: string }>;
    pbxGroupByName(name: string): { path: string };
    pbxResourcesBuildPhaseObj(): { files: Reference[] };
    pbxSourcesBuildPhaseObj(): { files: Reference[] };
  }

  export function project(path: string): Project;
}
