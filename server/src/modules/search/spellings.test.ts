import { describe, expect, test } from 'vitest';
import { createTask, createUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { publications } from '../../db/schema/index.ts';
import { getSearchPage } from './getSearchPage.ts';

const server = setUpTestServer();

function listBothWays(pairs: string[][]) {
  return pairs.flatMap((pair) => [pair, pair.toReversed()]);
}

async function search(scope, q) {
  const viewer = await createUser(server.context, { displayName: 'Viewer' });
  return (await getSearchPage(server.context, viewer.id, { scope, q, limit: 20 })).items;
}

async function createTitledTask(title) {
  const owner = await createUser(server.context);
  return createTask(server.context, owner, {
    title,
    objective: '.',
    deliverables: '.',
    fields: [],
  });
}

function expectFullMatch(items, { id }) {
  expect(items).toContainEqual(expect.objectContaining({ id, isPartialMatch: false }));
}

describe.each([
  {
    kind: 'small words and possessives',
    pairs: [
      ['Peat core dating', 'dating of peat cores'],
      ['Stable isotopes, teeth', 'what about the stable isotopes in these teeth?'],
      ...listBothWays([
        ['Alzheimer disease cohort', "Alzheimer's disease cohort"],
        ['Crohn’s disease', 'Crohns disease'],
      ]),
    ],
  },
  {
    kind: 'initials',
    pairs: [
      ['Escherichia coli knockouts', 'E. coli'],
      ['Staphylococcus aureus biofilms', 'S.aureus'],
      ['Arabidopsis thaliana roots', 'A. thaliana'],
    ],
  },
  {
    kind: 'joined or split words',
    pairs: [
      ...listBothWays([
        ['IL-6', 'IL6'],
        ['RNA-seq', 'RNAseq'],
        ['COVID19', 'COVID-19'],
        ['Non-linear', 'nonlinear'],
        ['SARS-CoV-2', 'SARSCoV2'],
        ['Over-expression', 'overexpressed'],
        ['Co\u00ADoperation', 'co–operation'],
      ]),
      ['Anti-IL-6 antibodies', 'IL6'],
      ['Wastewater', 'waste water'],
    ],
  },
  {
    kind: 'Greek letters',
    pairs: listBothWays([
      ['β-catenin', 'beta-catenin'],
      ['TNF-α', 'TNF-alpha'],
      ['TNFα', 'TNFalpha'],
      ['µCT', 'micro-CT'],
      ['NF-κB', 'NF-kappaB'],
      ['δ¹³C', 'delta 13C'],
      ['γδ T cells', 'gamma-delta T cells'],
    ]),
  },
  {
    kind: 'British and American spellings',
    pairs: listBothWays([
      ['Tumour', 'tumor'],
      ['Sulphur', 'sulfur'],
      ['Behaviour', 'behavior'],
      ['Paediatric', 'pediatric'],
      ['Fibre', 'fiber'],
      ['Focussed', 'focused'],
      ['Characterisation', 'characterization'],
      ['Functionalised nanofibres', 'functionalized nanofibers'],
      ['Haemoglobin in leukaemia', 'hemoglobin in leukemia'],
      ['Grey aluminium', 'gray aluminum'],
      ['Analysed colours', 'analyzing color'],
    ]),
  },
  {
    kind: 'irregular plurals',
    pairs: listBothWays([
      ['Spectra', 'spectrum'],
      ['Analyses', 'analysis'],
      ['Mice', 'mouse'],
      ['Cyanobacteria', 'cyanobacterium'],
      ['Larvae', 'larva'],
      ['Corpora', 'corpus'],
      ['Matrices', 'matrix'],
      ['Hypotheses', 'hypothesis'],
    ]),
  },
  {
    kind: 'aliases',
    pairs: listBothWays([
      ['XRD of clays', 'X-ray diffraction of clays'],
      ['An RCT', 'randomized controlled trial'],
      ['SEM', 'scanning electron microscopy'],
    ]),
  },
  {
    kind: 'scripts without spaces',
    pairs: [
      ['上海的海水样品', '上海'],
      ['上海的海水样品', '上海 样品'],
      ['DNA测序服务', '测序 DNA'],
      ['ガラスの分析', 'ガラス'],
    ],
  },
])('search for tasks, $kind', ({ pairs }) => {
  test.each(pairs)('finds "%s" by "%s" beside a task with that spelling', async (title, q) => {
    const task = await createTitledTask(title);
    await createTitledTask(q);

    expectFullMatch(await search('tasks', q), task);
  });
});

test.each([
  ['上面的海水样品', '上海'],
  ['海上风电', '上海'],
  ['15 T magnet', '1.5'],
  ['106 cells', '10⁶'],
  ['Information theory', 'in formation'],
  ['Port a solver to C++', 'C'],
  ['Diffraction of a cosmic ray', 'XRD'],
])('search for tasks does not find "%s" by "%s"', async (title, q) => {
  await createTitledTask(`Study of ${q}`);
  const task = await createTitledTask(title);

  expect(await search('tasks', q)).not.toContainEqual(
    expect.objectContaining({ id: task.id, isPartialMatch: false }),
  );
});

describe('search for researchers', () => {
  test.each([
    ['Greta Maria Lindqvist', 'G. Lindqvist'],
    ['Greta Maria Lindqvist', 'Greta M. Lindqvist'],
    ['Greta Maria Lindqvist', 'Lindqvist GM'],
    ['Greta Maria Lindqvist', 'Lindqvist, G.M.'],
    ['Greta Maria Lindqvist', 'Dr Greta Lindqvist'],
    ['Anil Kumar', 'Prof. A. Kumar'],
    ['De Luca', 'DeLuca'],
    ['Joost van Dijk', 'vandijk'],
    ['Will He', 'he will'],
    ...listBothWays([
      ['Xiao-Ming Qiu', 'Xiaoming Qiu'],
      ['Xiao Ming Qiu', 'Xiaoming Qiu'],
      ['Ndiaye', "N'Diaye"],
      ['O’Brien', 'OBrien'],
      ['Brückner', 'Brueckner'],
      ['Brückner', 'Bruckner'],
      ['JÖRG SCHÄFER', 'Joerg Schaefer'],
      ['Sørensen', 'Soerensen'],
      ['Håkon', 'Haakon'],
      ['Håkon Sørensen', 'Hakon Sorensen'],
      ['أحمد', 'احمد'],
      ['فاطمة', 'فاطمه'],
      ['علی کریمی', 'علي كريمي'],
      ['şerʿiyye', 'seriyye'],
    ]),
  ])('finds "%s" by "%s" beside a user with that spelling', async (displayName, q) => {
    const user = await createUser(server.context, { displayName });
    await createUser(server.context, { displayName: q });

    expectFullMatch(await search('researchers', q), user);
  });

  test.each([
    [{ methods: ['XRD', 'Scanning electron microscopy'] }, 'XRD and SEM'],
    [{ skills: ['XRD', 'SEM'] }, 'XRD and SEM'],
    [{ skills: ['XRD'] }, 'X-ray diffraction'],
    [{ skills: ['X-ray diffraction'] }, 'XRD'],
  ])('finds %o by "%s"', async (overrides, q) => {
    const user = await createUser(server.context, overrides);

    expectFullMatch(await search('researchers', q), user);
  });

  test('finds a phrase in the title of a publication', async () => {
    const user = await createUser(server.context);
    await server.context.db
      .insert(publications)
      .values({ userId: user.id, title: 'Escherichia coli', year: 2020, createdAt: new Date() });

    expectFullMatch(await search('researchers', 'E. coli'), user);
  });

  test('lists another initial as a partial match', async () => {
    const anna = await createUser(server.context, { displayName: 'Anna Lindqvist' });
    const greta = await createUser(server.context, { displayName: 'Greta Lindqvist' });

    expect(await search('researchers', 'A. Lindqvist')).toMatchObject([
      { id: anna.id, isPartialMatch: false },
      { id: greta.id, isPartialMatch: true },
    ]);
  });
});
