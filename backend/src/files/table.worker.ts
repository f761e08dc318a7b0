import { answerFiles } from './answer-files';
import { sheetsOf } from './sheets';

answerFiles(sheetsOf);
