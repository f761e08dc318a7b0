// The newest Hermes that is published as a program is 0.12. These are what the Hermes of React Native 0.81 has
// gained since. Whatever that one lacks too, such as `toSorted`, stays missing, so using it fails here.
import 'core-js/es/array/at';
import 'core-js/es/array/find-last';
import 'core-js/es/array/find-last-index';
import 'core-js/es/string/at';

// Chai announces its plugins with these.
globalThis.Event = class {};
globalThis.EventTarget = class {
  dispatchEvent() {}
};
