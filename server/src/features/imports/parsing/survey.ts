import type {ImportQuestion} from '@stampwell/domain';
import {compact} from 'es-toolkit';
import type {RowSource} from '../reading/sheet';
import {ConventionSurvey, DATE_NOTATION, NUMBER_NOTATION} from './conventions';
import {joinName, PLACEHOLDER_NAME} from './identityFields';
import {Row, type RowContext} from './row';

function buildNameQuestion({answers}: RowContext): ImportQuestion {
  return {
    key: 'missingName',
    message: 'Some rows have a mobile but no name. What should happen to them?',
    options: [
      {
        value: 'use_placeholder',
        label: `Import them under the name “${PLACEHOLDER_NAME}”`,
      },
      {value: 'reject', label: 'Leave them out'},
    ],
    answer: answers.missingName ?? null,
  };
}

/** Reads every row once, sets the conventions in `context`, and returns what only the owner can say. */
export async function surveyRows(
  context: RowContext,
  readRows: RowSource,
): Promise<ImportQuestion[]> {
  const surveys = [DATE_NOTATION, NUMBER_NOTATION].map(
    notation => new ConventionSurvey(notation),
  );
  let hasNamelessRow = false;

  for await (const {cells} of readRows()) {
    const row = new Row(context, cells);
    for (const survey of surveys) survey.addRow(row);
    hasNamelessRow ||= !joinName(row) && row.findValue('mobile') !== undefined;
  }

  return compact([
    ...surveys.map(survey => survey.settleConventions(context)),
    hasNamelessRow && buildNameQuestion(context),
  ]);
}
