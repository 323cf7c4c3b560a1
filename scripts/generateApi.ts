/** Writes the server's OpenAPI file and the app's types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypescript, { astToString } from 'openapi-typescript';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/infrastructure/api/generated/schema.ts';
const TYPES_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

async function generateFiles(): Promise<Record<string, string>> {
  const specification = execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.export_openapi'],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  const types = await openapiTypescript(specification, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    defaultNonNullable: false,
  });
  return { [OPENAPI_PATH]: specification, [TYPES_PATH]: TYPES_HEADER + astToString(types) };
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [filePath, content] of Object.entries(await generateFiles())) {
    if (!options.check) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} differs from the server's routes. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
