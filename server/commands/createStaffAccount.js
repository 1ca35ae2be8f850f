import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { generateToken, hashPassword } from '../accounts/users/credentials.js';
import { readArguments } from '../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../platform/commands/runDatabaseCommand.js';
import { CommandError } from '../platform/runtime/runCommand.js';
import { insertStaffAccount, updateStaffLogin } from '../staff/accounts/queries.js';

const USAGE = 'npm run staff:create -- EMAIL (--name NAME | --reset | --disable)';
const OPTIONS = { name: { type: 'string' }, reset: { type: 'boolean' }, disable: { type: 'boolean' } };
// 120 bits of a base64url token.
const PASSWORD_LENGTH = 20;

function readAccountArguments() {
  const { argument, values } = readArguments(USAGE, OPTIONS);
  if (Object.keys(values).length !== 1) throw new CommandError(`Usage: ${USAGE}`);
  const email = argument.trim();
  if (accountRules.email(email))
    throw new CommandError(`EMAIL must be an email address, received "${email}".`);
  const nameProblem = 'name' in values && accountRules.name(values.name);
  if (nameProblem) throw new CommandError(`Invalid --name "${values.name}". ${nameProblem}`);
  return { email, name: values.name?.trim(), isDisabled: Boolean(values.disable) };
}

await runDatabaseCommand(async ({ pool }) => {
  const { email, name, isDisabled } = readAccountArguments();
  // A generated password is strong, and stays out of the shell history and the process list.
  const password = generateToken().slice(0, PASSWORD_LENGTH);
  const passwordHash = await hashPassword(password);

  if (name && !(await insertStaffAccount(pool, { email, name, passwordHash }))) {
    throw new CommandError(`${email} already has a staff login. Use --reset to give it a new password.`);
  }
  if (!name && !(await updateStaffLogin(pool, { email, passwordHash, isDisabled }))) {
    throw new CommandError(`${email} has no staff login. Use --name to create one.`);
  }
  console.log(
    isDisabled ? `Disabled ${email}.` : `${email} can sign in at /staff. Password (shown once): ${password}`,
  );
});
