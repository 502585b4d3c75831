import type {ImportQuestion} from '@stampwell/domain';
import {Button} from '../../components/Button';
import {Panel} from '../../components/Panel';
import {Form} from '../../forms/Form';

interface QuestionPanelProps {
  action: string;
  questions: ImportQuestion[];
}

export function QuestionPanel({action, questions}: QuestionPanelProps) {
  if (questions.length === 0) return null;
  const isAnswered = questions.every(({answer}) => answer);
  return (
    <Panel
      title="Only you can tell us"
      description="The file can be read in more than one way, and we do not guess.">
      <Form action={action}>
        {questions.map(({key, message, options, answer}) => (
          <fieldset key={key}>
            <legend>{message}</legend>
            <div className="field-row">
              {options.map(({value, label}) => (
                <label key={value} className="choice">
                  <input
                    type="radio"
                    name={key}
                    value={value}
                    defaultChecked={value === answer}
                    required
                  />
                  {label}
                </label>
              ))}
            </div>
          </fieldset>
        ))}
        <div className="actions">
          <Button variant={isAnswered ? 'secondary' : 'primary'}>
            Save answers
          </Button>
        </div>
      </Form>
    </Panel>
  );
}
