export { default } from '@/components/overview/OverviewScreen';
