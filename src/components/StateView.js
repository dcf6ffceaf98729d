import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {size, useColors} from '../theme/index.js';
import {Button} from './Button.js';
import {IconTile} from './Surfaces.js';
import {Text} from './Text.js';

/** An empty, offline or error state. Children are what to do next. */
export const StateView = ({icon, fill, title, message, children}) => (
  <View style={styles.state}>
    <IconTile icon={icon} fill={fill} size={72} />
    <Text role="heading" variant="heading" bold center style={styles.title}>
      {title}
    </Text>
    {message ? (
      <Text color="muted" center>
        {message}
      </Text>
    ) : null}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

export const LoadingView = ({message = 'Loading…'}) => (
  <View style={styles.state}>
    <ActivityIndicator size="large" color={useColors().link} aria-hidden />
    <Text role="status" color="muted" center>
      {message}
    </Text>
  </View>
);

export const ErrorView = ({title, error, onRetry}) => (
  <StateView
    icon={error.isNetwork ? 'cloud-offline-outline' : 'alert-circle-outline'}
    fill={error.isNetwork ? 'sun' : 'coral'}
    title={title}
    message={error.message}>
    <Button title="Try again" icon="refresh" onPress={() => onRetry()} />
  </StateView>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: size.gap,
    padding: size.gutter,
  },
  title: {marginTop: 6},
  actions: {alignSelf: 'stretch', gap: size.gap, marginTop: size.gap},
});
