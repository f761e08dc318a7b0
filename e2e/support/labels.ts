import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A language's labels as one tree. Only a top-level group, such as `errors`, is spread over several files. */
export function labelsOf(language) {
  const folder = path.join(import.meta.dirname, '../../frontend/locales', language);
  const all = {};
  for (const file of readdirSync(folder).filter((name) => name.endsWith('.json'))) {
    for (const [group, labels] of Object.entries(JSON.parse(readFileSync(path.join(folder, file), 'utf8'))))
      all[group] = { ...all[group], ...labels };
  }
  return all;
}
