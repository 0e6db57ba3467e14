import { runTool } from './expo';
import { buildWeb } from './web';

buildWeb();
runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)]);
