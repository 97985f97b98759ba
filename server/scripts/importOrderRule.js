import { dirname, relative, resolve } from 'node:path';

/** From the lowest layer to the highest, as docs/architecture.md draws them. */
const MODULE_LAYERS = [
  ['attachments', 'health', 'tags', 'users'],
  ['notifications', 'publications'],
  ['network'],
  ['conversations', 'offerings', 'profiles', 'tasks'],
  ['auth', 'collaborations', 'feed', 'matching', 'questions', 'search', 'similarIdeas'],
  ['blocks', 'moderation', 'proposals'],
  ['account', 'web'],
];

/** What lies below every module. The rest of src/ assembles the modules, so it lies above them. */
const INFRASTRUCTURE_PATHS = [
  'config.ts',
  'context.ts',
  'db/',
  'errors.ts',
  'http/',
  'jobs/job.ts',
  'logger.ts',
  'mail/',
  'policy.ts',
  'realtime/events.ts',
  'utils/',
];

const SOURCE_DIRECTORY = resolve(import.meta.dirname, '../src');

/** `layer` is undefined for a module that `MODULE_LAYERS` lacks. */
function getComponent(filePath) {
  const path = relative(SOURCE_DIRECTORY, filePath).replaceAll('\\', '/');
  if (path.startsWith('modules/')) {
    const name = path.split('/')[1];
    const index = MODULE_LAYERS.findIndex((names) => names.includes(name));
    return { name, layer: index === -1 ? undefined : index + 1 };
  }
  return INFRASTRUCTURE_PATHS.some((prefix) => path.startsWith(prefix))
    ? { name: 'infrastructure', layer: 0 }
    : { name: 'assembly', layer: MODULE_LAYERS.length + 1 };
}

/** An ESLint rule: a file imports only from its own component and from lower layers. */
export const importOrderRule = {
  meta: {
    type: 'problem',
    messages: {
      unknownModule: 'Add module {{name}} to MODULE_LAYERS in scripts/importOrderRule.js.',
      notLower: '{{importer}} must not import {{imported}}, which is not in a lower layer.',
    },
  },
  create(context) {
    const importer = getComponent(context.filename);
    if (importer.layer === undefined) {
      return {
        Program: (node) => context.report({ node, messageId: 'unknownModule', data: importer }),
      };
    }
    function checkImport({ source }) {
      if (!source?.value?.startsWith('.')) {
        return;
      }
      const imported = getComponent(resolve(dirname(context.filename), source.value));
      if (imported.name !== importer.name && imported.layer >= importer.layer) {
        const data = { importer: importer.name, imported: imported.name };
        context.report({ node: source, messageId: 'notLower', data });
      }
    }
    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportAllDeclaration: checkImport,
      ExportNamedDeclaration: checkImport,
    };
  },
};
