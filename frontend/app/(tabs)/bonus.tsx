export { default } from '@/components/bonus/MyBonusScreen';
