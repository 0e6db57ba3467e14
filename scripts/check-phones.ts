import { test } from 'node:test';
import { androidChecks } from './phones/android';
import { bundleChecks, exportBundles } from './phones/bundles';
import { iosChecks } from './phones/ios';
import { generateProjects } from './phones/project';

exportBundles();
const root = generateProjects();

const checks = {
  iOS: { ...bundleChecks('ios'), ...iosChecks(root) },
  Android: { ...bundleChecks('android'), ...androidChecks(root) },
};

for (const [platform, group] of Object.entries(checks)) {
  for (const [claim, check] of Object.entries(group)) void test(`${platform} ${claim}`, check);
}
