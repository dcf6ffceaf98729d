import {SheetPage} from '../../../components/SheetPage.js';
import {Benefits} from '../Benefits.js';
import {GatePage} from '../GatePage.js';
import {useIsShortWindow} from '../../../theme/useIsShortWindow.js';
import {Offer} from './Offer.js';
import {Pitch} from './Pitch.js';

/** `feature` is the gated feature: 'entry', 'review', 'tutor' or 'camera'. */
export const Paywall = ({feature}) => {
  const isShortWindow = useIsShortWindow();
  const benefits = <Benefits highlighted={feature} />;
  return (
    <GatePage>
      <SheetPage
        testID="paywall"
        intro={<Pitch feature={feature} isCompact={isShortWindow} />}>
        {!isShortWindow && benefits}
        <Offer />
        {isShortWindow && benefits}
      </SheetPage>
    </GatePage>
  );
};
