import type {ResponseBody, Segment, updateEndpoints} from '@stampwell/domain';
import {type Query, useQuery} from '../../../hooks/useQuery';
import {useApi} from '../../../store/context';

export type SegmentPreview = Query<
  ResponseBody<typeof updateEndpoints.previewUpdate>
>;

export function useSegmentPreviews(): Record<Segment, SegmentPreview> {
  const {previewUpdate} = useApi().updates;
  return {
    all: useQuery(previewUpdate, {query: {segment: 'all'}}),
    lapsed: useQuery(previewUpdate, {query: {segment: 'lapsed'}}),
    birthday_month: useQuery(previewUpdate, {
      query: {segment: 'birthday_month'},
    }),
  };
}
