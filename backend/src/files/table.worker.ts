import { answerFiles } from './answer-files';
import { sheetsOf } from './sheets';

answerFiles(async (bytes: Uint8Array) => (await sheetsOf(bytes)).find((table) => table.length > 0) ?? []);
