import { isTag, isText, type ChildNode } from 'domhandler';
import { parseDocument } from 'htmlparser2';
import {
  formatFraction,
  formatSubscript,
  formatSuperscript,
  parenthesizeTerms,
} from './formatScripts.ts';

/** `scripts` alternate between a subscript and a superscript. */
function formatScriptPairs(scripts: string[]): string {
  return scripts
    .map((script, index) => (index % 2 === 0 ? formatSubscript(script) : formatSuperscript(script)))
    .join('');
}

function getLocalName(node: ChildNode): string {
  return isTag(node) ? node.name.replace(/^\w+:/, '') : '';
}

function renderNode(node: ChildNode): string {
  if (isText(node)) return node.data.trim();
  if (!isTag(node)) return '';

  const elements = node.children.filter(isTag);
  const texts = (elements.length > 0 ? elements : node.children).map(renderNode);
  const [first = '', second = ''] = texts;
  switch (getLocalName(node)) {
    case 'msub':
    case 'msubsup':
      return first + formatScriptPairs(texts.slice(1));
    case 'msup':
      return first + formatSuperscript(second);
    case 'mmultiscripts': {
      const index = elements.findIndex((element) => getLocalName(element) === 'mprescripts');
      const endIndex = index === -1 ? texts.length : index;
      const prescripts = formatScriptPairs(texts.slice(endIndex + 1));
      return prescripts + first + formatScriptPairs(texts.slice(1, endIndex));
    }
    case 'mfrac':
      return formatFraction(first, second);
    case 'msqrt':
      return `√${parenthesizeTerms(texts.join(''))}`;
    case 'mspace':
      return ' ';
    case 'semantics':
      return first;
    default:
      return texts.join('');
  }
}

/** Converts a `<math>` element, as Crossref and ORCID put in titles, to plain text. */
export function convertMathml(xml: string): string {
  return parseDocument(xml, { xmlMode: true }).children.map(renderNode).join('');
}
