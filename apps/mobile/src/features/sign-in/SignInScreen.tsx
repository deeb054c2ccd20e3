import { useState, type ReactNode } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setStep({ email, isCodeSent: false })} />;
  }
  return <EmailStep email={email} onSent={(to) => setStep({ email: to, isCodeSent: true })} />;
}
