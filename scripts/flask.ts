import {getInvocationDirectory, loadEnvironment} from './environment';
import {runCommand} from './runCommand';

loadEnvironment();
runCommand('flask', process.argv.slice(2), getInvocationDirectory());
