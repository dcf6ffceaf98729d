import {
  BackHeader,
  ErrorView,
  Heading,
  LoadingView,
  Notice,
  Screen,
  StateView,
} from '../../components/index.js';
import {SheetPage} from '../../components/SheetPage.js';
import {AddPartnerForm} from './AddPartnerForm.js';
import {InviteCard} from './InviteCard.js';
import {usePartners} from './partnerList.js';
import {PartnerRow} from './PartnerRow.js';

const PartnerList = () => {
  const {partners, error, refetch} = usePartners();
  if (!partners && error) {
    return (
      <ErrorView
        title="Couldn't load your partners"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!partners) {
    return <LoadingView />;
  }
  if (partners.length === 0) {
    return (
      <StateView
        icon="people-outline"
        fill="mint"
        title="Better together"
        message="Share your code, or enter a friend's. You'll see each other's streak and word count."
      />
    );
  }
  return (
    <>
      <Heading title="Your partners" twin="学伴" />
      {error && (
        <Notice
          icon="cloud-offline-outline"
          message="Can't update right now. This is the last list we had."
        />
      )}
      {partners.map(partner => (
        <PartnerRow key={partner.id} partner={partner} />
      ))}
    </>
  );
};

export const PartnersScreen = () => (
  <Screen>
    <BackHeader title="Partners" twin="伙伴" />
    <SheetPage
      intro={
        <>
          <InviteCard />
          <AddPartnerForm />
        </>
      }>
      <PartnerList />
    </SheetPage>
  </Screen>
);
