import { Notice } from '../../../components/Notice.js';

/** Tells the recipient of a link why the options are already chosen. */
export function PresetNotice({ preset }) {
  if (!preset?.configurationId) return null;
  return <Notice icon="share-outline" message="These choices were shared with you. The price is today’s." />;
}
