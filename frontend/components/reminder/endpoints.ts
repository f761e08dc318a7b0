import { devicesApi } from '@agency/core/devices/api';
import { injectMutation } from '@/store/endpoints';

export const registerDevice = injectMutation(devicesApi, 'registerDevice', { saves: false });
