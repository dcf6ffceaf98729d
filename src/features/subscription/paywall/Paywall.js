import {SheetPage} from '../../../components/SheetPage.js';
import {Benefits} from '../Benefits.js';
import {GatePage} from '../GatePage.js';
import {Offer} from './Offer.js';
import {Pitch} from './Pitch.js';

/** `feature` is what the learner tapped: 'entry', 'review', 'tutor' or 'camera'. */
export const Paywall = ({feature}) => (
  <GatePage>
    <SheetPage testID="paywall" intro={<Pitch feature={feature} />}>
      <Benefits highlighted={feature} />
      <Offer />
    </SheetPage>
  </GatePage>
);
