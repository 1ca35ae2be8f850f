import { SERVICE_FORM_KIND_LABELS, SERVICE_FORM_STATUSES } from '@hobandhatch/domain/sales/serviceForms.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useState } from 'react';
import { useServiceFormsQuery } from '../../api/serviceForms.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { MenuRow } from '../../components/MenuRow.js';
import { useFormDraftStore } from '../../stores/formDraftStore.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { RequestListScreen } from '../customerRequests/RequestListScreen.js';

export function ServiceFormsScreen({ navigation }) {
  const [status, setStatus] = useState();
  const draftOrderId = useFormDraftStore((state) => Object.keys(state.drafts).at(-1));
  const startForm = () => navigation.navigate('ServiceFormNew');
  const continueDraft = () => navigation.navigate('ServiceFormNew', { orderId: draftOrderId }, { pop: true });
  return (
    <RequestListScreen
      title="Returns and claims"
      actions={<IconButton icon="add" label="New return or claim" color="primary" onPress={startForm} />}
      notice={
        Boolean(draftOrderId) && (
          <Card>
            <MenuRow
              icon="create-outline"
              tone="warning"
              label="Continue your draft"
              description="It’s saved on this device."
              onPress={continueDraft}
            />
          </Card>
        )
      }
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
          status={SERVICE_FORM_STATUSES[form.status]}
          caption={`${form.number} · ${formatDate(form.createdAt)}`}
          lines={[{ ...form.line, qty: form.qty }]}
          onPress={() => navigation.navigate('ServiceForm', { formId: form.id })}
        />
      )}
    />
  );
}
