// These packages ship no types. Only the parts that the tests use are declared.

declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}

declare module 'xcode' {
  interface Reference {
    value: string;
    comment: string;
  }

  interface BuildPhase {
    files: Reference[];
  }

  interface Project {
    parseSync(): Project;
    getFirstProject(): { firstProject: { knownRegions: string[] } };
    getFirstTarget(): { firstTarget: { buildPhases: Reference[] } };
    getBuildProperty(name: string, configuration: string): string | undefined;
    pbxFileReferenceSection(): Record<string, { path?: string }>;
    pbxGroupByName(name: string): { path: string };
    pbxResourcesBuildPhaseObj(): BuildPhase;
    pbxSourcesBuildPhaseObj(): BuildPhase;
  }

  export function project(path: string): Project;
}
