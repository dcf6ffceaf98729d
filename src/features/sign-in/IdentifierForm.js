import {useQuery} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  LoadingView,
  Notice,
  Text,
  TextField,
  TextTabs,
} from '../../components/index.js';
import {LegalLinks} from '../../components/LegalLinks.js';
import {getSignInMethods, sendCode} from '../../services/api/auth.js';
import {useOnline} from '../../services/network.js';
import {TRIAL_DAYS} from '../../../core/access/index.js';
import {METHODS} from './methods.js';
import {useLimitedRequest} from './useLimitedRequest.js';

const TABS = Object.entries(METHODS).map(([value, {title}]) => ({
  value,
  title,
}));

/** Asks for a number or address. `last` is the one that a code was last sent to. */
export const IdentifierForm = ({last, onSent}) => {
  const online = useOnline();
  const offered = useQuery({
    queryKey: ['sign-in-methods'],
    queryFn: getSignInMethods,
  });
  const hasPhone = Boolean(offered.data?.phone);
  const [chosen, setChosen] = useState(last?.method ?? 'phone');
  const method = hasPhone ? chosen : 'email';
  const typed = useRef(last ? {[last.method]: last.identifier} : {});
  const [startingTexts, setStartingTexts] = useState({...typed.current});
  const [mistake, setMistake] = useState(null);
  const sending = useLimitedRequest(async recipient => {
    await sendCode(recipient);
    onSent(recipient);
  });

  const choose = next => {
    setChosen(next);
    setMistake(null);
    sending.clear();
  };
  const handleTab = next => {
    setStartingTexts({...typed.current});
    choose(next);
  };
  const handleChangeText = text => {
    typed.current[method] = text;
    choose(method);
  };
  const handleSubmit = () => {
    const {data, error} = METHODS[method].schema.safeParse(
      typed.current[method] ?? '',
    );
    if (error) setMistake(error.issues[0].message);
    else sending.send({method, identifier: data});
  };

  if (online && !offered.isFetched) {
    return (
      <View style={styles.loading}>
        <LoadingView message="Connecting…" />
      </View>
    );
  }
  return (
    <>
      {hasPhone && (
        <TextTabs
          options={TABS}
          value={method}
          style={styles.tabs}
          onChange={handleTab}
        />
      )}
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          message="You're offline. Connect to sign in."
        />
      )}
      <TextField
        key={method}
        {...METHODS[method].field}
        showLabel={!hasPhone}
        defaultValue={startingTexts[method]}
        error={mistake ?? sending.message}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        title={sending.wait ? `Try again in ${sending.wait}` : 'Send code'}
        busy={sending.isPending}
        disabled={Boolean(sending.wait)}
        onPress={handleSubmit}
      />
      <View>
        <Text variant="small" color="muted" center>
          {TRIAL_DAYS} days of full access. No card needed.
        </Text>
        <LegalLinks />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  loading: {minHeight: 296},
  tabs: {marginTop: -8},
});
