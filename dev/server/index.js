import { runCommand } from '../../server/platform/runtime/runCommand.js';
import { runDevServer } from './runDevServer.js';

await runCommand(runDevServer);
