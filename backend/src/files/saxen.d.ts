declare module 'saxen' {
  export class Parser {
    on(event: 'error', listener: () => void): this;
    on(
      event: 'openTag',
      listener: (
        name: string,
        attributes: () => Record<string, string>,
        decode: (text: string) => string,
        isEmpty: boolean,
      ) => void,
    ): this;
    write(xml: string): this;
  }
}
