import { answering } from '../workers/answering';
import { sheetsOf } from './sheets';

export default answering(sheetsOf);
