import { runCommand } from '../../server/commands/runCommand.js';
import { runDevServer } from './runDevServer.js';

await runCommand(runDevServer);
