import { screens } from '../support/screens';

export default screens(() => ({
  agent: ['/help', '/help/pace', '/help/morning'],
  newcomer: ['/help/export', '/help/targets', '/help/agents'],
}));
