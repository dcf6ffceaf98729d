export const subscriptionFeature = {
  screens: {Terms: () => null, Privacy: () => null},
};
export const Gate = ({children}) => children;
export const EntryGate = Gate;
export const TrialChip = () => null;
export const TrialNotice = () => null;
