import {describeOutcome} from '../../src/utils/describeOutcome';

test.each([
  [{alreadyRedeemed: false}, 'success', 'Confirmed – it was saved'],
  [{alreadyRedeemed: true}, 'warning', 'Already handed over'],
  [{result: 'already_arrived'}, 'warning', 'Already arrived'],
  [{result: 'not_valid'}, 'danger', 'Not valid'],
])('the late result %j is reported as %s: %s', (result, tone, title) => {
  expect(describeOutcome({status: 'saved', result})).toEqual({tone, title});
});
