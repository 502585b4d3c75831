import * as z from 'zod';
import {createSchemaResolver} from '../../src/utils/createSchemaResolver';

const resolveValues = createSchemaResolver(
  z
    .object({
      name: z.string().trim().min(1, 'Required').min(2, 'Too short'),
      birthday: z.object({day: z.string().regex(/^\d+$/, 'Not a day')}),
    })
    .refine(({name}) => name !== 'Nobody', 'Not allowed'),
);
const VALID_VALUES = {name: ' Ana ', birthday: {day: '1'}};

test('valid values resolve to the schema’s output', () => {
  expect(resolveValues(VALID_VALUES)).toEqual({
    values: {name: 'Ana', birthday: {day: '1'}},
    errors: {},
  });
});

test('a field with several issues reports the first', () => {
  const {errors} = resolveValues({...VALID_VALUES, name: ''});

  expect(errors.name.message).toBe('Required');
});

test('a nested issue is reported on its top-level field', () => {
  const {errors} = resolveValues({...VALID_VALUES, birthday: {day: 'x'}});

  expect(errors.birthday.message).toBe('Not a day');
});

test('an issue without a path is an error too', () => {
  const {errors} = resolveValues({...VALID_VALUES, name: 'Nobody'});

  expect(Object.values(errors)).toMatchObject([{message: 'Not allowed'}]);
});
