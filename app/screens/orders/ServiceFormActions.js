import { formatFormTitle, getFormStatus } from '@hobandhatch/domain/sales/serviceForms.js';
import { isOrderEligibleForForms } from '@hobandhatch/domain/sales/serviceFormWindows.js';
import { useNavigation } from '@react-navigation/native';
import { useOrderFormsQuery } from '../../api/serviceForms.js';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryState } from '../../components/QueryState.js';
import { RowLabel } from '../../components/RowLabel.js';
import { Divider, Row } from '../../components/Stack.js';
import { FORM_KINDS } from '../customerRequests/serviceFormKinds.js';

function FormAction({ orderId, formWindow: { kind, isOpen, closesAt, message } }) {
  const navigation = useNavigation();
  const { icon, actionLabel } = FORM_KINDS[kind];
  if (isOpen) {
    const openForm = () => navigation.navigate('ServiceFormNew', { orderId, kind });
    return <MenuRow icon={icon} label={actionLabel} description={message} onPress={openForm} />;
  }
  if (!closesAt) return null;
  return (
    <Row accessible>
      <IconDisc name="lock-closed-outline" tone="secondary" size={40} />
      <RowLabel label={actionLabel} description={message} isDisabled />
    </Row>
  );
}

function SentFormLink({ form }) {
  const { id, kind, line } = form;
  const navigation = useNavigation();
  const { label, tone } = getFormStatus(form);
  return (
    <MenuRow
      icon={FORM_KINDS[kind].icon}
      tone={tone}
      label={formatFormTitle(form)}
      description={`${label} · ${line.title}`}
      onPress={() => navigation.navigate('ServiceForm', { formId: id })}
    />
  );
}

function FormActionsCard({ order }) {
  return (
    <Card title="Returns and claims">
      <QueryState query={useOrderFormsQuery(order)} offlineTitle="Forms need a connection">
        {({ formWindows, sentForms }) => (
          <>
            {sentForms.map((form) => (
              <SentFormLink key={form.id} form={form} />
            ))}
            {sentForms.length > 0 && <Divider />}
            {formWindows.map((formWindow) => (
              <FormAction key={formWindow.kind} orderId={order.id} formWindow={formWindow} />
            ))}
          </>
        )}
      </QueryState>
    </Card>
  );
}

/** Starts a return or claim for `order`, or shows when one closed. Absent for a pending or cancelled order. */
export function ServiceFormActions({ order }) {
  return isOrderEligibleForForms(order) ? <FormActionsCard order={order} /> : null;
}
