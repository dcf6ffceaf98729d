import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useRef, useState} from 'react';
import {Screen} from '../../components/index.js';
import {SheetPage} from '../../components/SheetPage.js';
import {useRaiseToast} from '../../components/useRaiseToast.js';
import {Brand} from './Brand.js';
import {CodeForm} from './CodeForm.js';
import {IdentifierForm} from './IdentifierForm.js';

export const WelcomeScreen = () => {
  const page = useRef(null);
  const isFocused = useIsFocused();
  const handleSheetLayout = useRaiseToast();
  const [recipient, setRecipient] = useState(null);
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleSent = sentTo => {
    setRecipient(sentTo);
    setIsCodeSent(true);
  };
  // The page shrinks when the keyboard opens, and the form is at its end.
  const handleLayout = () => page.current?.scrollToEnd({animated: false});

  return (
    <Screen fill="sky">
      {/* The sky background is light in both color schemes. */}
      {isFocused && <StatusBar style="dark" />}
      <SheetPage
        ref={page}
        intro={<Brand />}
        grow="intro"
        onLayout={handleLayout}
        onSheetLayout={handleSheetLayout}>
        {isCodeSent ? (
          <CodeForm recipient={recipient} onBack={() => setIsCodeSent(false)} />
        ) : (
          <IdentifierForm last={recipient} onSent={handleSent} />
        )}
      </SheetPage>
    </Screen>
  );
};
