import { I18nManager } from 'react-native';
import { z } from 'zod';
import { languageOrDevice, LANGUAGE_KEY, readsRightToLeft } from '@/constants/languages';

// The page's content security policy forbids the generated code that zod would try first.
z.config({ jitless: true });

// react-native-web always says left to right. AsyncStorage is localStorage here, so the choice is at hand.
const isRTL = readsRightToLeft(languageOrDevice(localStorage.getItem(LANGUAGE_KEY)));
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
document.documentElement.dir = isRTL ? 'rtl' : 'ltr';
