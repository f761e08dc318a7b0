/** A phone holds the app's files already. The web twin of this module keeps them in the browser. */
export function keepAppFiles(): void {}
