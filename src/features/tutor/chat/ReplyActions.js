import {StyleSheet} from 'react-native';
import {Button, IconButton, Row} from '../../../components/index.js';
import {copyText} from '../../../services/clipboard.js';
import {useOnline} from '../../../services/network.js';

const ICON_BUTTON_PROPS = {fill: null, color: 'muted', iconSize: 19};

/** Actions for the last reply. A retry stays enabled at the daily limit. */
export const ReplyActions = ({reply, onRetry}) => {
  const retryProps = {
    icon: 'refresh',
    disabled: !useOnline(),
    onPress: onRetry,
  };
  return (
    <Row gap={0} style={styles.actions}>
      {reply.status === 'complete' ? (
        <>
          <IconButton
            {...ICON_BUTTON_PROPS}
            icon="copy-outline"
            label="Copy the reply"
            onPress={() => copyText(reply.text)}
          />
          <IconButton
            {...ICON_BUTTON_PROPS}
            {...retryProps}
            label="Answer again"
          />
        </>
      ) : (
        <Button {...retryProps} kind="link" title="Retry" />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({actions: {marginLeft: 32, marginTop: -12}});
