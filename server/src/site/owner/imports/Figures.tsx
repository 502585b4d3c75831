import {formatCount} from '@stampwell/domain';

interface FiguresProps {
  countsByLabel: Record<string, number>;
}

export function Figures({countsByLabel}: FiguresProps) {
  return (
    <dl className="figures import-figures">
      {Object.entries(countsByLabel).map(([label, count]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{formatCount(count)}</dd>
        </div>
      ))}
    </dl>
  );
}
