import { parseBibliography, type ParseRequest } from './parseBibliography.ts';

// The entry point of a child process of `ParserPool`. It exits after one request.
process.once('message', (request: ParseRequest) => {
  process.send?.(parseBibliography(request));
});
