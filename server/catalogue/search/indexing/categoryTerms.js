/** Decides what a product's categories say about it. */
import { getLeadingName, groupPhrases, listNouns, splitSubject } from '../text/phrases.js';
import { memoize } from './memoize.js';
import { listSynonymWords, listTerms } from './phraseTerms.js';

/** A name such as "Slicers & blenders" lists several kinds, and does not describe each of its products. */
const ENUMERATION_PATTERN = /[&,/]|\band\b/i;

function parseCategory({ name }, listWordings) {
  const wordings = listWordings(name).map(groupPhrases);
  const heads = wordings.flatMap((phrases) =>
    listNouns(getLeadingName(splitSubject(phrases).subject)).slice(-1),
  );
  return { phrases: wordings.flat(), heads, isEnumeration: ENUMERATION_PATTERN.test(name) };
}

/** In "Fryers > Chip scuttles > Countertop", the last two names describe the product, and the first is related to it. */
function describePath(path) {
  const headIndex = path.findIndex(({ heads }) => heads.length > 0);
  const describingCategories = path
    .slice(0, Math.max(headIndex, 0) + 1)
    .filter(({ isEnumeration }) => !isEnumeration);
  const describingPhrases = describingCategories.flatMap(({ phrases }) => phrases);
  const phrases = path.flatMap((category) => category.phrases);
  return {
    phrases,
    nouns: path.flatMap((category) => listNouns(category.phrases)),
    kinds: describingCategories.flatMap(({ heads }) => heads),
    titleTerms: listTerms(describingPhrases),
    relatedTerms: [...new Set([...listTerms(phrases), ...listSynonymWords(describingPhrases)])],
  };
}

/**
 * Returns `describeCategory(id, brand)`, which gives `{ phrases, nouns, kinds, titleTerms, relatedTerms }` for that
 * category and its ancestors. A category that is named after `brand` says only what its parent does.
 */
export function createCategoryDescriber(categories, listWordings) {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const getPath = memoize((id) => {
    const category = categoriesById.get(id);
    return category ? [parseCategory(category, listWordings), ...getPath(category.parentId)] : [];
  });
  const describeCategory = memoize((id) => describePath(getPath(id)));
  return (id, brand) => {
    const { name, parentId } = categoriesById.get(id);
    return describeCategory(name === brand ? parentId : id);
  };
}
