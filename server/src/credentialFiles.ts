import {readFileSync} from 'node:fs';
import {type Environment, SettingsError} from './settings';

/** Whether the settings in `names` are set. It throws if only some of them are. */
export function hasSettingGroup(
  environment: Environment,
  names: string[],
): boolean {
  const setName = names.find(name => environment[name]?.trim());
  if (!setName) return false;

  const messages = names
    .filter(name => !environment[name]?.trim())
    .map(name => `${name} must be set, because ${setName} is set.`);
  if (messages.length > 0) throw new SettingsError(messages.join('\n'));
  return true;
}

/** Reads and parses the file that the setting `name` points to. No error quotes its content. */
export function readCredentialFile<Credential>(
  environment: Environment,
  name: string,
  expectedContent: string,
  parse: (content: Buffer) => Credential,
): Credential {
  let content: Buffer;
  try {
    content = readFileSync(environment[name] ?? '');
  } catch (error) {
    // Only the code, because the value may be a pasted key rather than a path.
    const {code} = error as NodeJS.ErrnoException;
    throw new SettingsError(
      `${name} must be the path of a readable file (${code}).`,
    );
  }
  try {
    return parse(content);
  } catch {
    throw new SettingsError(`${name} must be the path of ${expectedContent}.`);
  }
}
