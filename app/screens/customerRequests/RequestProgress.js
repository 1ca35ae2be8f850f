import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Notice } from '../../components/Notice.js';
import { Receipt } from '../../components/Receipt.js';
import { StatusTimeline } from '../../components/StatusTimeline.js';

/** Renders the status of `request`. `wording` is `{ icon, title, message, amount? }`, and `children` are DetailRows. */
export function RequestSummary({ request, statuses, wording, children }) {
  const { number, status, events } = request;
  const { note } = events.at(-1);
  return (
    <Receipt {...wording} tone={statuses[status].tone}>
      {Boolean(note) && (
        <Notice tone="primary" icon="chatbubble-ellipses-outline" title="From our team" message={note} />
      )}
      <DetailRow label="Reference" value={number} />
      {children}
    </Receipt>
  );
}

export function RequestHistory({ request, statuses }) {
  // RequestSummary shows the latest note.
  const events = [...request.events.slice(0, -1), { ...request.events.at(-1), note: null }];
  return (
    <Card title="History">
      <StatusTimeline events={events} getLabel={(status) => statuses[status].label} />
    </Card>
  );
}
