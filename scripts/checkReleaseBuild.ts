import { findBundleProblems } from './releaseChecks/bundles';
import { findPermissionProblems } from './releaseChecks/permissions';

// Reads what checkNativeBuild.sh wrote to dist/.
const problems = [...findBundleProblems(), ...findPermissionProblems()];
for (const problem of problems) console.error(problem);
console.log(`Release checks found ${problems.length} problems.`);
process.exitCode = problems.length === 0 ? 0 : 1;
