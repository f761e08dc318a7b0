import manifest from '../../package.json';

export const RELEASE: string = manifest.version;
