import {TextTabs} from './TextTabs.js';

const STEPS = [
  {value: 'level', title: 'Level'},
  {value: 'goal', title: 'Daily goal'},
  {value: 'dictionary', title: 'Dictionary'},
];

export const SetupSteps = ({step}) => <TextTabs options={STEPS} value={step} />;
