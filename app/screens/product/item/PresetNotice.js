import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { Notice } from '../../../components/Notice.js';

function describeSharedChoices({ item, line }) {
  if (!line.configurationId) return 'You’ve changed the shared choices. Share again to send your version.';
  if (listBlockingProblems(item.problems).length > 0)
    return 'Some of the shared choices are no longer available.';
  return `These choices were shared with you.${line.unitExVatPence === null ? '' : ' The price is today’s.'}`;
}

/** Tells the recipient of a link why the options are already chosen, and whether they are still the sender's. */
export function PresetNotice({ preset, purchase }) {
  if (!preset?.configurationId) return null;
  return <Notice icon="share-outline" message={describeSharedChoices(purchase)} />;
}
