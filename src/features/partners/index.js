import {PartnersScreen} from './PartnersScreen.js';

export {usePartners} from './partnerList.js';

export const partnersFeature = {screens: {Partners: PartnersScreen}};
