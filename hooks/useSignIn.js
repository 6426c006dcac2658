import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import {
  completeLinkSignIn,
  createPasswordAccount,
  isSignInLink,
  readSignInEmail,
  sendPasswordResetEmail,
  sendSignInLink,
  signInWithGoogle,
  signInWithPassword,
} from '../services/auth';
import { validateSignInValues } from '../utils/signInForm';
import { useAppForm } from './useAppForm';

/** `mode` is `signIn`, `createAccount`, `resetPassword`, `requestLink` or `completeLink`. */
export function useSignIn(signInLink) {
  const { firebase, storage, googleSignIn, appInfo } = useAdapters();
  const { auth } = firebase;
  const [{ mode, infoText }, setStep] = useState({ mode: signInLink ? 'completeLink' : 'signIn' });
  const form = useAppForm({
    defaultValues: { email: '', password: '', link: signInLink ?? '' },
    validate: (values) =>
      validateSignInValues(values, { mode, isSignInLink: (url) => isSignInLink(auth, url) }),
  });

  const actionsByMode = {
    signIn: ({ email, password }) => signInWithPassword(auth, email, password),
    createAccount: ({ email, password }) => createPasswordAccount(auth, email, password),
    completeLink: ({ email, link }) => completeLinkSignIn({ auth, storage }, email, link),
    async resetPassword({ email }) {
      await sendPasswordResetEmail(auth, email);
      setStep({
        mode: 'signIn',
        infoText: `If ${email} has an account, a reset link is on its way.`,
      });
    },
    async requestLink({ email }) {
      await sendSignInLink({ auth, storage, emailLinkSettings: appInfo.emailLinkSettings }, email);
      form.setValue('link', '');
      setStep({
        mode: 'completeLink',
        infoText: `We sent a link to ${email}. Open it on this phone, or paste it below.`,
      });
    },
  };
  const submit = () => form.submit(actionsByMode[mode]);

  const completeOpenedLink = useEffectEvent((email) => {
    if (!email) {
      setStep({ mode: 'completeLink', infoText: 'Enter the email that this link was sent to.' });
      return;
    }
    form.setValue('email', email);
    submit();
  });

  useEffect(() => {
    if (signInLink) readSignInEmail(storage).then((email) => completeOpenedLink(email));
  }, [signInLink, storage]);

  function changeMode(nextMode) {
    form.clearErrors();
    setStep({ mode: nextMode });
  }

  function continueWithGoogle() {
    form.clearErrors();
    return signInWithGoogle({ auth, googleSignIn }).catch(form.showError);
  }

  return { form, mode, infoText, changeMode, submit, continueWithGoogle };
}
