interface IconProps {
  /** A path from @mdi/js. */
  path: string;
}

export function Icon({path}: IconProps) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
