/** The part of saxen's documented API that the import uses. The package has no types. */
declare module 'saxen' {
  interface Hooks {
    openTag(name: string, getAttributes: () => Record<string, string>): void;
    closeTag(): void;
    /** `text` still holds its entity references. */
    text(text: string): void;
    cdata(text: string): void;
    /** A `<!…>` declaration, such as a DOCTYPE. */
    attention(declaration: string): void;
    /** `data` is the markup that caused the error. */
    error(error: Error, getContext: () => { data: string }): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(chunk: string): this;
    end(): void;
  }
}
