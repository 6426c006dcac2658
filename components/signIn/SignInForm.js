import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { useSignIn } from '../../hooks/useSignIn';
import { MIN_PASSWORD_LENGTH } from '../../utils/signInForm';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Text } from '../Text';

const BACK_TO_SIGN_IN = { signIn: 'Back to sign in' };

// `links` maps each mode that can follow to the label of its link.
const MODES = {
  signIn: {
    submitLabel: 'Sign in',
    links: {
      requestLink: 'Email me a sign-in link',
      createAccount: 'Create an account',
      resetPassword: 'Forgot password?',
    },
  },
  createAccount: {
    submitLabel: 'Create account',
    links: { requestLink: 'Email me a sign-in link', signIn: 'I already have an account' },
  },
  resetPassword: {
    title: 'Reset your password',
    submitLabel: 'Send reset link',
    links: BACK_TO_SIGN_IN,
  },
  requestLink: {
    title: 'Sign in without a password',
    submitLabel: 'Send link',
    links: BACK_TO_SIGN_IN,
  },
  completeLink: {
    title: 'Finish signing in',
    submitLabel: 'Sign in with link',
    links: { requestLink: 'Send a new link', ...BACK_TO_SIGN_IN },
  },
};

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

function PasswordField({ isNew, onSubmit }) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      name="password"
      accessibilityLabel="Password"
      placeholder={isNew ? `Password (${MIN_PASSWORD_LENGTH}+ characters)` : 'Password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isRevealed}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
      style={styles.password}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          size={20}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...VERBATIM_INPUT}
    />
  );
}

function GoogleOption({ onPress }) {
  const styles = useStyles();
  return (
    <>
      <Button
        variant="secondary"
        icon="logo-google"
        label="Continue with Google"
        onPress={onPress}
      />
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="secondary" color="textMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
    </>
  );
}

export function SignInForm({ signInLink }) {
  const styles = useStyles();
  const { form, mode, infoText, changeMode, submit, continueWithGoogle } = useSignIn(signInLink);
  const { title, submitLabel, links } = MODES[mode];
  const { errors, isSubmitting } = form.formState;
  const hasPassword = !title;

  return (
    <FormProvider {...form}>
      {hasPassword ? (
        <GoogleOption onPress={continueWithGoogle} />
      ) : (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      <Notice icon="mail-outline" text={infoText} />
      <TextField
        name="email"
        accessibilityLabel="Email"
        placeholder="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint={hasPassword ? 'next' : 'go'}
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : submit}
        {...VERBATIM_INPUT}
      />
      {hasPassword && <PasswordField isNew={mode === 'createAccount'} onSubmit={submit} />}
      {mode === 'completeLink' && (
        <TextField
          name="link"
          accessibilityLabel="Sign-in link"
          placeholder="Paste the link"
          inputMode="url"
          {...VERBATIM_INPUT}
        />
      )}
      <Notice tone="error" text={errors.root?.submit?.message} />
      <Button label={submitLabel} isPending={isSubmitting} onPress={submit} />
      <View style={styles.links}>
        {Object.entries(links).map(([nextMode, label], linkIndex) => (
          <Button
            key={nextMode}
            isCompact
            variant={linkIndex === 0 ? 'link' : 'plain'}
            label={label}
            onPress={() => changeMode(nextMode)}
            style={linkIndex === 0 && styles.mainLink}
          />
        ))}
      </View>
    </FormProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  password: { paddingRight: 2 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  mainLink: { width: '100%' },
}));
