export type Mode = 'local' | 'production';
