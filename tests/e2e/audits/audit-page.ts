import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { ModuleKind, ScriptTarget, transpile } from 'typescript';

import { COLOR_SCHEMES, setColorScheme } from '../../../scripts/browser/state-page';
import { auditContrast, auditLayout, type Violation } from './audit-rules';
import type * as PageModule from './measure-page';

// Babel's output for Jest calls helpers that the page lacks, so the source is compiled apart.
const PAGE_MODULE_CODE = transpile(readFileSync(path.join(__dirname, 'measure-page.ts'), 'utf8'), {
  module: ModuleKind.CommonJS,
  target: ScriptTarget.ES2022,
});

function callInPage<Name extends keyof typeof PageModule>(page: Page, name: Name) {
  return page.evaluate<ReturnType<(typeof PageModule)[Name]>>(
    `((exports) => { ${PAGE_MODULE_CODE}; return exports.${name}(); })({})`,
  );
}

/** Audits the layout of what `page` shows, then its contrast in light and in dark. */
export async function auditPage(page: Page): Promise<Violation[]> {
  const layout = await callInPage(page, 'measureLayout');
  if (layout.texts.length === 0) throw new Error(`No text was measured at ${page.url()}`);
  const violations = auditLayout(layout);
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    violations.push(...auditContrast(await callInPage(page, 'measureColors')));
  }
  return violations;
}
