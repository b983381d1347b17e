import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInForm } from '../../components/auth/SignInForm';
import { WelcomeHeader } from '../../components/auth/WelcomeHeader';
import { AppText, Button } from '../../components/common';
import { LegalNotice } from '../../components/users/LegalNotice';
import { createThemedStyles, spacing } from '../../config/theme';
import { useGuestMode } from '../../hooks/auth/useGuestMode';
import { useRequestCode } from '../../hooks/auth/useSignIn';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { clearDeferredLink, useDeferredLinkStore } from '../../stores/deferredLinkStore';
import type { ContactKind, ScreenProps } from '../../types/navigation';
import { hasErrorCode } from '../../utils/apiError';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isPhoneSignInEnabled } = useServerConfig();
  const requestCode = useRequestCode();
  const { isGuest, startGuestSession } = useGuestMode();
  const hasDeferredLink = useDeferredLinkStore(state => state.path !== null);
  const scrollView = useRef<ScrollView>(null);
  const formOffset = useRef(0);

  // The keyboard would cover the form's button. Scrolling to the end would hide its field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollTo({ y: formOffset.current - insets.top }),
    );
    return () => subscription.remove();
  }, [insets.top]);

  // A guest who goes back has declined to sign in for the link.
  useEffect(() => navigation.addListener('beforeRemove', clearDeferredLink), [navigation]);

  function continueAsGuest(): void {
    if (isGuest) {
      navigation.goBack();
    } else {
      clearDeferredLink();
      startGuestSession();
    }
  }

  async function sendCode(kind: ContactKind, recipient: string): Promise<void> {
    try {
      await requestCode.mutateAsync({ [kind]: recipient });
      navigation.navigate('CodeEntry', { kind, recipient });
    } catch (error) {
      if (!hasErrorCode(error, 'sign_in_locked')) {
        throw error;
      }
      navigation.navigate('UnlockSignIn', { recipient });
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <WelcomeHeader />
        <View
          style={styles.form}
          onLayout={({ nativeEvent }) => {
            formOffset.current = nativeEvent.layout.y;
          }}
        >
          <AppText role="heading" variant="title">
            {t('auth.signIn')}
          </AppText>
          {hasDeferredLink && <AppText color="mutedText">{t('guests.signInForLink')}</AppText>}
          <SignInForm isPhoneEnabled={isPhoneSignInEnabled} onSubmit={sendCode} />
          <Button variant="secondary" label={t('guests.continue')} onPress={continueAsGuest} />
          <LegalNotice />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  form: { gap: spacing.lg, padding: spacing.xl },
}));
