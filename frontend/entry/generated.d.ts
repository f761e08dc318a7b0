declare module '@/generated/routes.json' {
  const files: string[];
  export default files;
}
