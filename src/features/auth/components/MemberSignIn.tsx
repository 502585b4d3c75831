import {useState} from 'react';
import {EmailCodeForm} from './EmailCodeForm';
import {EmailForm} from './EmailForm';

export function MemberSignIn() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <EmailCodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
  );
}
