import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import {
  getFormStatus,
  SERVICE_FORM_KIND_LABELS,
  SERVICE_FORM_STATUSES,
} from '@hobandhatch/domain/sales/serviceForms.js';
import { useState } from 'react';
import { useServiceFormsQuery } from '../../api/serviceForms.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { MenuRow } from '../../components/MenuRow.js';
import { parseFormDraftId, useFormDraftStore } from '../../stores/formDraftStore.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { RequestListScreen } from '../customerRequests/RequestListScreen.js';

// The drafts are above the list and do not scroll. An older one opens from its order.
const MAX_LISTED_DRAFTS = 2;

function DraftLinks({ navigation }) {
  const draftIds = Object.keys(useFormDraftStore((state) => state.drafts)).slice(-MAX_LISTED_DRAFTS);
  if (draftIds.length === 0) return null;
  return (
    <Card>
      {draftIds.map(parseFormDraftId).map((params, index) => (
        <MenuRow
          key={draftIds[index]}
          icon="create-outline"
          tone="warning"
          label="Continue your draft"
          description={`${SERVICE_FORM_KIND_LABELS[params.kind]}, saved on this device.`}
          onPress={() => navigation.navigate('ServiceFormNew', params, { pop: true })}
        />
      ))}
    </Card>
  );
}

export function ServiceFormsScreen({ navigation }) {
  const [status, setStatus] = useState();
  const startForm = () => navigation.navigate('ServiceFormNew');
  return (
    <RequestListScreen
      title="Returns and claims"
      actions={<IconButton icon="add" label="New return or claim" color="primary" onPress={startForm} />}
      notice={<DraftLinks navigation={navigation} />}
      statuses={SERVICE_FORM_STATUSES}
      status={status}
      onSelectStatus={setStatus}
      query={useServiceFormsQuery(status)}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: 'No returns or claims',
        message: 'If something arrives damaged, develops a fault or isn’t right, tell us here.',
        action: { label: 'Start a return or claim', onPress: startForm },
      }}
      renderRequest={(form) => (
        <RequestCard
          title={SERVICE_FORM_KIND_LABELS[form.kind]}
          status={getFormStatus(form)}
          caption={`${form.number} · ${formatDate(form.createdAt)}`}
          lines={[{ ...form.line, qty: form.qty }]}
          onPress={() => navigation.navigate('ServiceForm', { formId: form.id })}
        />
      )}
    />
  );
}
