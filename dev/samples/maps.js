const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_SPAN_DAY_COUNT = 3 * 365;

/** Fictional, model-written content. */
const CORE_FIGURES = [
  { name: 'Me', generation: 1, x: 0.33, isSelf: true },
  { name: 'Lucía', role: 'Sister', generation: 1, x: 0.62 },
  { name: 'Elena', role: 'Mother', generation: 2, x: 0.25 },
  { name: 'Marek', role: 'Father', generation: 2, x: 0.56 },
  { name: 'Rosa', role: 'Grandmother', generation: 3, x: 0.15 },
  { name: 'Tomás', role: 'Grandfather', generation: 3, x: 0.42 },
  { name: 'Irena', role: 'Grandmother', generation: 3, x: 0.8, difficultFate: true, note: 'Widowed at 29.' },
  { name: 'Józef', role: 'Great-grandfather', generation: 4, x: 0.62, difficultFate: true },
  { name: 'Pablo', role: 'Uncle', generation: 2, x: 0.9, excluded: true, note: 'Nobody says why he left.' },
];

const OTHER_NAMES = `Ana Bruno Carmen Dorota Emil Felipe Greta Halina Ignacio Jadwiga Karol Leonor Maksymilian
  Nuria Olek Pilar Rafał Sofía Tadeusz Urszula Vicente Wanda Ximena Yago Zofia Adam Beatriz`.split(/\s+/);

/** Newest first. */
const READINGS = [
  {
    level: 'individual',
    belonging: 4,
    hierarchy: 4,
    balance: 3,
    notes: 'I said no to hosting this year and the sky didn’t fall. Lucía backed me up.',
    aiReflection:
      'It sounds as if saying no gave you a little more room, and that having someone beside you mattered. Giving and receiving may still feel uneven. What would you like to keep for yourself next time?',
  },
  { level: 'transgenerational', belonging: 3, hierarchy: 2, balance: 3, notes: 'I asked Rosa about Pablo.' },
  { level: 'individual', belonging: 4, hierarchy: 3, balance: 2, notes: '' },
  {
    level: 'individual',
    belonging: 3,
    hierarchy: 1,
    balance: 2,
    notes: 'Passing messages between them again.',
  },
  { level: 'greater', belonging: 4, hierarchy: 3, balance: 4, notes: 'Two languages, two homes.' },
  {
    level: 'individual',
    belonging: 2,
    hierarchy: 2,
    balance: 1,
    notes: 'I feel like the organiser, not a guest.',
  },
];

const createSampleId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

function createFigure(index) {
  const id = createSampleId(index + 1);
  const fields = CORE_FIGURES[index] ?? {
    name: OTHER_NAMES[index % OTHER_NAMES.length],
    generation: (index % 4) + 1,
    x: ((index * 37) % 101) / 100,
    excluded: index % 11 === 0,
    difficultFate: index % 7 === 0,
  };
  const defaults = { role: '', note: '', y: 0.5, excluded: false, difficultFate: false, isSelf: false };
  return { id, figureKey: id, ...defaults, ...fields };
}

/** Older snapshots lack the last figure and every mark, and hold a figure that was deleted since. */
function getEarlierFigures(figures) {
  const unmarkedFigures = figures.slice(0, -1).map((figure) => ({ ...figure, difficultFate: false }));
  return [...unmarkedFigures, { ...createFigure(figures.length), name: 'Sam', role: 'Former partner' }];
}

/** Returns the records of one map: the map itself, its figures, and its snapshots, newest first. */
export function createSampleMapRecords({ figureCount = 9, snapshotCount = 6, now = new Date() } = {}) {
  const mapId = createSampleId(0);
  const intervalMs = Math.min(12, MAX_SPAN_DAY_COUNT / snapshotCount) * DAY_MS;
  const getDate = (index) => new Date(now.getTime() - index * intervalMs).toISOString();
  const createdAt = getDate(snapshotCount);
  const figures = Array.from({ length: figureCount }, (_, index) => createFigure(index));
  const earlierFigures = getEarlierFigures(figures);

  return [
    { id: mapId, type: 'map', title: 'My family', createdAt },
    ...figures.map((figure) => ({ ...figure, type: 'figure', mapId, createdAt })),
    ...Array.from({ length: snapshotCount }, (_, index) => ({
      id: createSampleId(figureCount + 2 + index),
      type: 'snapshot',
      mapId,
      createdAt: getDate(index),
      aiReflection: null,
      safetyFlags: [],
      ...READINGS[index % READINGS.length],
      figures: index < 2 ? figures : earlierFigures,
    })),
  ];
}
