import {MAX_REWARDS} from '@stampwell/domain';
import {range} from 'es-toolkit';
import {TextField} from '../../forms/TextField';
import {getRewardFieldName} from './setupValues';

/** Renders every row. The stylesheet shows the filled ones and one blank row after them. */
export function RewardFields() {
  return (
    <>
      {range(MAX_REWARDS).map(index => (
        <div key={index} className="reward-row">
          <TextField
            name={getRewardFieldName(index, 'title')}
            label={`Reward ${index + 1}`}
            placeholder="Add a reward"
            dir="auto"
          />
          <TextField
            name={getRewardFieldName(index, 'cost')}
            label="Cost"
            aria-label={`Cost of reward ${index + 1}`}
            placeholder="Points"
            inputMode="numeric"
          />
        </div>
      ))}
      <p className="hint">To remove a reward, empty both of its boxes.</p>
    </>
  );
}
