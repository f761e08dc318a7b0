export * from '@/store/account';
