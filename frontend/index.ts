// These run first: the router, i18next and the schemas read what they set up as they load.
import './services/prepare';
import './entry/start';
