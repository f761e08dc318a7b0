import { screens } from '../support/screens';

export default screens(async () => ({ owner: ['/settings/figures', '/after-consent'] }));
