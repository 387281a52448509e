const MANIFEST_NAME_PATTERN = /^([0-9a-f-]{36})\.([1-9]\d*)\.manifest$/;

/** A restore point's id is the name of its manifest. */
export interface PointReference {
  id: string;
  installationId: string;
  sequence: number;
}

export function formatChunkName(installationId: string, chunkId: string): string {
  return `${installationId}.${chunkId}.chunk`;
}

export function formatManifestName(installationId: string, sequence: number): string {
  return `${installationId}.${sequence}.manifest`;
}

/** Returns null for the name of any other file. */
export function parseManifestName(name: string): PointReference | null {
  const [, installationId, sequence] = MANIFEST_NAME_PATTERN.exec(name) ?? [];
  return installationId ? { id: name, installationId, sequence: Number(sequence) } : null;
}

export function getInstallationId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
