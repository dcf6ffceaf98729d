import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CODE_LENGTH, CODE_MINUTES} from '../../../core/validation/signIn.js';
import {Button, Heading, Notice, Row, Text} from '../../components/index.js';
import {useHardwareBack} from '../../components/useHardwareBack.js';
import {sendCode, verifyCode} from '../../services/api/auth.js';
import {startSession} from '../../services/session.js';
import {CodeField} from './CodeField.js';
import {METHODS} from './methods.js';
import {useCountdown} from './useCountdown.js';
import {useLimitedRequest} from './useLimitedRequest.js';

const RESEND_SECONDS = 30;

export const CodeForm = ({recipient, onBack}) => {
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const [resendIn, startResendWait] = useCountdown(RESEND_SECONDS);
  useHardwareBack(onBack);

  const verifying = useLimitedRequest(async digits => {
    const reply = await verifyCode(recipient, digits).catch(error => {
      // A code that never reached the server may still be right.
      if (error.status < 500) setCode('');
      throw error;
    });
    await startSession(reply);
  });
  const resending = useLimitedRequest(async () => {
    await sendCode(recipient);
    if (!verifying.wait) verifying.clear();
    setCode('');
    setIsResent(true);
    startResendWait(RESEND_SECONDS);
  });

  const handleChange = digits => {
    setCode(digits);
    if (verifying.wait || digits === code) return;
    verifying.clear();
    if (digits.length === CODE_LENGTH) verifying.send(digits);
  };

  const message = verifying.message ?? resending.message;
  const resendWait = resending.wait ?? (resendIn > 0 && `${resendIn} s`);
  return (
    <>
      <View style={styles.texts}>
        <Heading variant="heading" title="Enter your code" twin="验证码" />
        <Text variant="small" color="muted" aria-live="polite">
          We sent {isResent ? 'a new one' : 'it'} to {recipient.identifier}. It
          lasts {CODE_MINUTES} minutes.
        </Text>
      </View>
      <CodeField
        code={code}
        isWrong={Boolean(verifying.message) && !code}
        onChange={handleChange}
      />
      {message && <Notice error message={message} />}
      {verifying.wait ? (
        <Text role="timer" bold center style={styles.wait}>
          Try again in {verifying.wait}
        </Text>
      ) : (
        <Button
          title="Sign in"
          busy={verifying.isPending}
          disabled={code.length < CODE_LENGTH}
          onPress={() => verifying.send(code)}
        />
      )}
      <Row wrap gap={0} style={styles.links}>
        <Button
          kind="link"
          title={METHODS[recipient.method].changeTitle}
          style={styles.link}
          onPress={onBack}
        />
        {resendWait ? (
          <Text color="muted">Resend in {resendWait}</Text>
        ) : (
          <Button
            kind="link"
            title="Resend code"
            busy={resending.isPending}
            style={styles.link}
            onPress={() => resending.send()}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  texts: {gap: 4},
  wait: {paddingVertical: 16},
  links: {justifyContent: 'space-between'},
  link: {paddingHorizontal: 0},
});
