// Citation.js ships no type declarations.

declare module '@citation-js/core' {
  export const plugins: {
    input: {
      /** Returns each record's values by tag. A repeated tag has an array. */
      data(text: string, type: '@ris/file'): Record<string, string | string[]>[];
    };
  };
}

declare module '@citation-js/plugin-ris';
