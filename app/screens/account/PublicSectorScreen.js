import { publicSectorRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useProfileQuery } from '../../api/account.js';
import { usePublicSectorRequestQuery, useRequestPublicSectorMutation } from '../../api/publicSector.js';
import { DetailRow } from '../../components/DetailRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { useUser } from '../../stores/sessionStore.js';
import { FormScreen } from './FormScreen.js';

const TITLE = 'Public sector';
const CLOSED_REQUEST_TITLES = {
  declined: 'Your last request was declined',
  revoked: 'Your public sector status has ended',
};
const FIELDS = [
  {
    name: 'organisationName',
    rule: publicSectorRules.organisationName,
    label: 'Organisation',
    autoCapitalize: 'words',
  },
  {
    name: 'reference',
    rule: publicSectorRules.reference,
    label: 'Reference',
    hint: "A school's URN, an NHS ODS code or your finance team's email address.",
  },
];

function RequestForm({ previousRequest }) {
  const closedRequestTitle = CLOSED_REQUEST_TITLES[previousRequest?.status];
  return (
    <FormScreen
      title={TITLE}
      fields={FIELDS}
      defaultValues={{ organisationName: useUser().company ?? '' }}
      mutation={useRequestPublicSectorMutation()}
      submitButton={{ label: 'Send request' }}
      onSaved={() => {}}
    >
      {closedRequestTitle && (
        <Notice tone="warning" title={closedRequestTitle} message={previousRequest.events.at(-1).note} />
      )}
      <Heading>Order now, pay on invoice</Heading>
      <Text color="secondary">
        Schools, colleges, councils and NHS bodies can check out with a purchase order number. Tell us who you
        are and we'll set it up.
      </Text>
    </FormScreen>
  );
}

function PendingRequest({ request }) {
  return (
    <Screen title={TITLE}>
      <Receipt
        icon="time-outline"
        tone="info"
        title="Request under review"
        message="We'll email you once we have checked it."
      >
        <DetailRow label="Organisation" value={request.organisationName} />
        <DetailRow label="Reference" value={request.reference} />
        <DetailRow label="Sent" value={formatDate(request.createdAt)} />
      </Receipt>
    </Screen>
  );
}

export function PublicSectorScreen() {
  useProfileQuery();
  const query = usePublicSectorRequestQuery();
  if (useUser().isPublicSector) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="business-outline"
          tone="success"
          title="This is a public sector account"
          message="Choose Purchase order at checkout, and we'll invoice your organisation."
          action={{ label: 'Start shopping', onPress: () => navigateToTab('Home') }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={TITLE} query={query}>
      {(request) =>
        request?.status === 'submitted' ? (
          <PendingRequest request={request} />
        ) : (
          <RequestForm previousRequest={request} />
        )
      }
    </QueryScreen>
  );
}
