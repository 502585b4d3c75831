import {type ReactElement, useState} from 'react';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {ListCard} from '../../../components/ui/ListCard';
import {SectionTitle} from '../../../components/ui/SectionTitle';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 15;

interface ReportListProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

/** A section of a report, which mounts its rows a few at a time. */
export function ReportList({
  title,
  emptyMessage,
  children: rows,
}: ReportListProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {rows.length === 0 ? (
        <Card>
          <AppText color="textMuted">{emptyMessage}</AppText>
        </Card>
      ) : (
        <ListCard>
          {rows.slice(0, rowCount)}
          {rows.length > rowCount && (
            <Button
              label="Show more"
              accessibilityLabel={`Show more: ${title}`}
              variant="text"
              onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
