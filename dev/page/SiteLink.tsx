interface SiteLinkProps {
  url: string;
  children: string;
}

/** Links by path, because `url` carries the network address that phones use. */
export function SiteLink({url, children}: SiteLinkProps) {
  return (
    <a href={new URL(url).pathname} target="_blank">
      {children}
    </a>
  );
}
