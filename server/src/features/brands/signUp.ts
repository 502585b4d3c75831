import type {Settings} from '../../settings';

export function isSignUpOpen({signupAllow}: Settings): boolean {
  return signupAllow.includes('*');
}

/** Whether SIGNUP_ALLOW covers `email`, which is in lower case. A domain does not cover its subdomains. */
export function canCreateBrand(settings: Settings, email: string): boolean {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  const matchingEntries = [email, domain, `@${domain}`, `*@${domain}`];
  return (
    isSignUpOpen(settings) ||
    matchingEntries.some(entry => settings.signupAllow.includes(entry))
  );
}
