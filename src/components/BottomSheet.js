import {SheetConfirmHost} from './ConfirmHost.js';
import {ModalSheet} from './ModalSheet.js';

/** A modal sheet. Include a button that closes it: screen readers skip the backdrop. */
export const BottomSheet = ({children, ...props}) => (
  <ModalSheet {...props}>
    {children}
    {props.visible && <SheetConfirmHost />}
  </ModalSheet>
);
