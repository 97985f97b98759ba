import { findStrayEntries } from './findStrayEntries.ts';
import { readTaggedFields } from './readTaggedFields.ts';
import type { Block, Entry } from './types.ts';

/** A line that continues a value is indented by six spaces. */
const TAG = /^ {0,5}([A-Z]{2,4}) *[-–—](?= |$)/m;
const TITLE_TAG = /^ {0,5}TI *[-–—]/gm;
const DOI_LABEL = /\s*\[doi\]$/;
/** A MeSH heading looks like "*Seawater/chemistry". */
const MESH_ANNOTATIONS = /\*|\/.*/gs;

/** Reads a record of PubMed's own format, which it saves as .nbib or .txt. */
export function readPubmed(block: Block): Entry[] {
  // A record has no end tag, so a second title belongs to a record that lacks its PMID line.
  const [, secondTitle] = block.text.matchAll(TITLE_TAG);
  const endIndex = secondTitle?.index ?? block.text.length;
  const fields = readTaggedFields(block.text.slice(0, endIndex), TAG);
  const isWholeBook = fields.getFirst('TI') === '' && fields.getFirst('BTI') !== '';
  const entry: Entry = {
    block,
    fields: {
      title: fields.getFirst('TI', 'BTI', 'TT'),
      venue: isWholeBook ? fields.getFirst('PB') : fields.getFirst('JT', 'TA', 'BTI'),
      dates: fields.getAll('DP', 'DEP'),
      dois: fields
        .getAll('AID', 'LID')
        .filter((id) => DOI_LABEL.test(id))
        .map((id) => id.replace(DOI_LABEL, '')),
      links: fields.getAll('PMID').map((id) => `https://pubmed.ncbi.nlm.nih.gov/${parseInt(id)}/`),
      keywords: [
        ...fields.getAll('OT'),
        ...fields.getAll('MH').map((heading) => heading.replace(MESH_ANNOTATIONS, '')),
      ],
    },
  };
  return [entry, ...findStrayEntries(block, endIndex)];
}
