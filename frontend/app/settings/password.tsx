export { default } from '@/components/settings/PasswordScreen';
