import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './steps.mjs';

/**
 * `npm audit` cannot see what is bundled, so the package lists it in CycloneDX form: every package of which the
 * server holds a file, and the app's direct dependencies.
 */
export function listBundledPackages(serverFiles) {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
  const folders = new Set([
    ...serverFiles.flatMap((file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
    ...Object.keys(packages.frontend.dependencies).map((name) =>
      [`frontend/node_modules/${name}`, `node_modules/${name}`].find((folder) => folder in packages),
    ),
  ]);
  const components = [...folders].sort().flatMap((folder) => {
    const { version, license, link } = packages[folder];
    const name = folder.split('node_modules/').at(-1);
    const purl = `pkg:npm/${name.replace('@', '%40')}@${version}`;
    return link
      ? []
      : [{ type: 'library', name, version, purl, licenses: [{ expression: license ?? 'NOASSERTION' }] }];
  });
  const list = { bomFormat: 'CycloneDX', specVersion: '1.5', version: 1, components };
  writeFileSync(path.join(ROOT, 'backend/dist/bundled.cdx.json'), JSON.stringify(list, null, 2));
}
