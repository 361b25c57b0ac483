import questionCatalog from './questionCatalog.json';

const QUESTIONS_PER_SUBSCALE = 5;
// Ten reversed questions in all, so that agreeing with everything scores 50.
const REVERSED_COUNTS = [2, 2, 3, 3];

/** Fisher–Yates, on a copy. */
function shuffleItems(items, random) {
  const shuffledItems = [...items];
  for (let index = items.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
  }
  return shuffledItems;
}

/** An attempt uses at most three of a subscale's six forward or six reversed ids, so three always remain. */
function drawFromSubscale({ questionIds, reversedIds }, reversedCount, excludedIds, random) {
  const availableIds = shuffleItems(
    questionIds.filter((id) => !excludedIds.includes(id)),
    random,
  );
  const drawnIds = [
    ...availableIds.filter((id) => reversedIds.includes(id)).slice(0, reversedCount),
    ...availableIds
      .filter((id) => !reversedIds.includes(id))
      .slice(0, QUESTIONS_PER_SUBSCALE - reversedCount),
  ];
  return shuffleItems(drawnIds, random);
}

/** Takes one id from each group per round, in random order, and never two in a row from one group. */
function interleaveGroups(groups, random) {
  const ids = [];
  let lastGroup = null;
  for (let round = 0; round < QUESTIONS_PER_SUBSCALE; round += 1) {
    const orderedGroups = shuffleItems(groups, random);
    if (orderedGroups[0] === lastGroup) orderedGroups.reverse();
    ids.push(...orderedGroups.map((group) => group[round]));
    lastGroup = orderedGroups[orderedGroups.length - 1];
  }
  return ids;
}

/** Returns 20 question ids of `area`, five a subscale, none of which is in `previousQuestionIds`. */
export function drawQuestions(area, previousQuestionIds, random = Math.random) {
  const reversedCounts = shuffleItems(REVERSED_COUNTS, random);
  const groups = questionCatalog[area].map((subscale, index) =>
    drawFromSubscale(subscale, reversedCounts[index], previousQuestionIds, random),
  );
  return interleaveGroups(groups, random);
}
