import {Button} from '../components/Button';

interface ShareLinkProps {
  url: string;
}

/** The page must load `assetUrls.buttonsScript`, which reveals the button. */
export function ShareLink({url}: ShareLinkProps) {
  return (
    <div className="share-link">
      <a href={url} target="_blank" rel="noreferrer">
        {url}
      </a>
      <Button
        type="button"
        variant="text"
        data-copy={url}
        aria-live="polite"
        hidden>
        Copy
      </Button>
    </div>
  );
}
