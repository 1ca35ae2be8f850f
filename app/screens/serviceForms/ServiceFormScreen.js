import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import {
  SERVICE_FORM_KIND_LABELS,
  SERVICE_FORM_STATUSES,
  wasFormRejected,
} from '@hobandhatch/domain/sales/serviceForms.js';
import { useServiceFormQuery } from '../../api/serviceForms.js';
import { Card } from '../../components/Card.js';
import { LineItem } from '../../components/LineItem.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Divider, Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { RequestHistory, RequestSummary } from '../customerRequests/RequestProgress.js';
import { PhotoThumbnail } from './PhotoThumbnail.js';

const STATUS_WORDING = {
  submitted: {
    icon: 'checkmark',
    title: 'We have your form',
    message: 'Keep the item and any packaging. We’ll email you with what happens next.',
  },
  underReview: {
    icon: 'search-outline',
    title: 'We’re looking into it',
    message: 'We’ll email you with our decision.',
  },
  accepted: {
    icon: 'checkmark-done',
    title: 'We’ve accepted it',
    message: 'We’ll be in touch to put things right.',
  },
  rejected: {
    icon: 'close',
    title: 'We couldn’t accept it',
    message: 'Contact us if you think we have missed something.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'Accepted and closed',
    message: 'Contact us if you need anything else.',
  },
};

function getWording(form) {
  return STATUS_WORDING[wasFormRejected(form) ? 'rejected' : form.status];
}

function ServiceFormDetail({ navigation, form }) {
  return (
    <Screen
      title={SERVICE_FORM_KIND_LABELS[form.kind]}
      sidebar={
        <>
          <RequestHistory request={form} statuses={SERVICE_FORM_STATUSES} />
          <Card>
            <MenuRow
              icon="cube-outline"
              label={`Order ${form.orderNumber}`}
              onPress={() => navigation.navigate('Order', { orderId: form.orderId })}
            />
            <MenuRow icon="call-outline" label="Contact us" onPress={() => navigation.navigate('Help')} />
          </Card>
        </>
      }
    >
      <RequestSummary request={form} statuses={SERVICE_FORM_STATUSES} wording={getWording(form)} />
      <Card title="What you told us">
        <LineItem line={{ ...setLineQuantity(form.line, form.qty), unitExVatPence: null }} />
        <Divider />
        <Text variant="bodyStrong">{form.reason}</Text>
        <Text>{form.description}</Text>
        {form.photoKeys.length > 0 && (
          <Row gap="sm" isWrapping>
            {form.photoKeys.map((key, index) => (
              <PhotoThumbnail key={key} photoKey={key} label={`Photo ${index + 1}`} size={100} />
            ))}
          </Row>
        )}
      </Card>
    </Screen>
  );
}

export function ServiceFormScreen({ navigation, route }) {
  return (
    <QueryScreen title="Return or claim" query={useServiceFormQuery(route.params.formId)}>
      {(form) => <ServiceFormDetail navigation={navigation} form={form} />}
    </QueryScreen>
  );
}
