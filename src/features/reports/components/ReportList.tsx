import type {Report} from '@stampwell/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {QueryPlaceholder} from '../../../components/common/QueryPlaceholder';
import {useScrollProps} from '../../../components/common/useScrollProps';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {CardRow} from '../../../components/ui/CardRow';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import type {Query} from '../../../hooks/useQuery';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';
import {listReportSections, type ReportSection} from './listReportSections';

/** A section starts with this many rows, so that the sections after it are a short scroll away. */
const COLLAPSED_ROW_COUNT = 5;

interface ReportListProps {
  query: Query<Report>;
  /** Scrolls with the list, and is shown in every state. */
  header: ReactNode;
}

/** The sections of a report as one virtualised list. */
export function ReportList({query, header}: ReportListProps) {
  const brand = useBrand();
  const scrollProps = useScrollProps(query.refresh);
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const sections = query.data ? listReportSections(query.data, brand) : [];

  function listVisibleRows({
    title,
    emptyMessage,
    rows,
  }: ReportSection): ReactElement[] {
    if (rows.length === 0) {
      return [
        <AppText key="empty" color="textMuted" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>,
      ];
    }
    if (rows.length <= COLLAPSED_ROW_COUNT || expandedTitles.includes(title)) {
      return rows;
    }
    return [
      ...rows.slice(0, COLLAPSED_ROW_COUNT),
      <Button
        key="expand"
        label="Show more"
        accessibilityLabel={`Show more: ${title}`}
        variant="text"
        onPress={() => setExpandedTitles([...expandedTitles, title])}
      />,
    ];
  }

  return (
    <SectionList
      {...scrollProps}
      stickySectionHeadersEnabled={false}
      sections={sections.map(section => ({
        title: section.title,
        data: listVisibleRows(section),
      }))}
      renderSectionHeader={({section}) => (
        <View style={styles.sectionHeader}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderItem={({item, index, section}) => (
        <CardRow index={index} rowCount={section.data.length}>
          {item}
        </CardRow>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<QueryPlaceholder query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  sectionHeader: {paddingVertical: spacing.md},
  emptyMessage: {paddingVertical: spacing.md},
});
