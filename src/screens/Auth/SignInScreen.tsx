import { useState } from 'react';

import type { Schemas } from '@/services/api/client';

import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { SignUpStep } from './components/SignUpStep';

type Step =
  | { name: 'email'; email: string; notice?: string }
  | { name: 'code'; email: string }
  | { name: 'signUp'; email: string; verification: Schemas['VerificationOut'] };

/** The steps share one route, so that no link or navigation state holds the sign-up token. */
export function SignInScreen() {
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const { email } = step;
  const showEmailStep = (notice?: string) => setStep({ name: 'email', email, notice });

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          notice={step.notice}
          onCodeSent={(recipient) => setStep({ name: 'code', email: recipient })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onBack={showEmailStep}
          onNewUser={(verification) => setStep({ name: 'signUp', email, verification })}
        />
      );
    case 'signUp':
      return <SignUpStep email={email} verification={step.verification} onBack={showEmailStep} />;
  }
}
