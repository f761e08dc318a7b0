export { default } from '@/components/billing/PlanScreen';
