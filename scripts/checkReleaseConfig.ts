// Gradle and Xcode run this script in every release build.
import {apiBaseUrl} from '../app.json';
import {requireReleaseUrl} from './requireReleaseUrl';

try {
  requireReleaseUrl(apiBaseUrl);
} catch (error) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
