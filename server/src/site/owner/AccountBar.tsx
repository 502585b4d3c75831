import {Button} from '../components/Button';
import {LinkButton} from '../components/LinkButton';
import {Wordmark} from '../components/Wordmark';
import {BRANDS_PATH, SIGN_OUT_PATH} from '../paths';

export function AccountBar() {
  return (
    <header className="top-bar">
      <Wordmark href="/" />
      <div className="top-bar-actions">
        <LinkButton variant="text" href={BRANDS_PATH}>
          Brands
        </LinkButton>
        <form method="post" action={SIGN_OUT_PATH}>
          <Button variant="text">Sign out</Button>
        </form>
      </div>
    </header>
  );
}
