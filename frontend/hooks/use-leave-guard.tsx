export { useLeaveGuard } from '@/components/ui/use-leave-guard';
