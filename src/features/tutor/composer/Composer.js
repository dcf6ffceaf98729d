import {Keyboard, StyleSheet} from 'react-native';
import {questionSchema} from '../../../../core/validation/tutor.js';
import {
  Footer,
  IconButton,
  Notice,
  Row,
  TextField,
} from '../../../components/index.js';
import {beanCorners} from '../../../theme/index.js';
import {useUnavailableNotice} from '../state/availability.js';
import {setDraft} from '../state/drafts.js';
import {Counters} from './Counters.js';
import {useDraftInput} from './useDraftInput.js';

const IME_KEY_CODE = 229;

/** Phones report no `shiftKey`, so their return key inserts a line break. */
const isSendKey = ({key, shiftKey, isComposing, keyCode}) =>
  key === 'Enter' &&
  shiftKey === false &&
  !isComposing &&
  keyCode !== IME_KEY_CODE;

/** The message input. `onStop` is set while a reply streams. Children go above it. */
export const Composer = ({draftKey, fill, onSend, onStop, children}) => {
  const unavailableNotice = useUnavailableNotice();
  const {draft, inputKey, inputProps} = useDraftInput(draftKey);
  const {data: question} = questionSchema.safeParse(draft);
  const isDisabled = unavailableNotice !== null;
  const canSend = Boolean(question) && !isDisabled && !onStop;

  const sendDraft = () => {
    setDraft(draftKey, '');
    onSend(question);
  };
  const handleSendPress = () => {
    Keyboard.dismiss();
    sendDraft();
  };
  const handleKeyPress = event => {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (canSend) sendDraft();
  };

  return (
    <Footer style={styles.footer}>
      {isDisabled ? <Notice fill={fill} {...unavailableNotice} /> : children}
      <Row style={styles.row}>
        <TextField
          key={inputKey}
          {...inputProps}
          multiline
          label="Message the tutor"
          placeholder="Ask in English or 中文"
          fill={fill}
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          style={[styles.field, isDisabled && styles.disabled]}
          onKeyPress={handleKeyPress}
        />
        <IconButton
          icon={onStop ? 'stop' : 'arrow-up'}
          label={onStop ? 'Stop the reply' : 'Send'}
          fill="sky"
          disabled={!onStop && !canSend}
          style={styles.button}
          onPress={onStop ?? handleSendPress}
        />
      </Row>
      <Counters draft={draft} />
    </Footer>
  );
};

const styles = StyleSheet.create({
  // The counters occupy most of the footer's bottom padding.
  footer: {paddingTop: 4, marginBottom: -12, gap: 4},
  row: {alignItems: 'flex-end', marginTop: 2},
  field: {flex: 1},
  disabled: {opacity: 0.6},
  button: {width: 52, height: 52, ...beanCorners(18)},
});
